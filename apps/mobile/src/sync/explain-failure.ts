import { causeOf } from '@/components/ui/failure.utils';
import { t } from '@/i18n';
import { ApiError } from './api/request';

const UNANSWERED = ['unreachable', 'timeout', 'not_the_api'] as const;

/** Why a call or a sync failed. The API's own refusals are already worded for people. */
export function explainCallFailure(error: unknown) {
  const code = UNANSWERED.find(
    known => error instanceof ApiError && error.code === known
  );
  return code ? t(`account.errors.${code}`) : causeOf(error);
}
