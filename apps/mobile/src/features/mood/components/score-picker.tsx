import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorLine, type Bound } from '@/components/ui/field-frame';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/utils/classes.utils';
import { scoreName, SCORES, showScore, type Scale } from '../mood.utils';
import { MoodFace } from './mood-face';

/** One of a scale's five scores. An optional one is cleared by a second tap. */
export function ScorePicker({
  scale,
  optional,
  value,
  onChange,
  error
}: Bound<number | null> & { scale: Scale; optional?: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t(`mood.${scale}`)}
        className="flex-row gap-1.5"
      >
        {SCORES.map(score => {
          const chosen = score === value;
          return (
            <Tappable
              key={score}
              role="radio"
              aria-label={showScore(scale, score)}
              aria-checked={chosen}
              onPress={() => onChange(chosen && optional ? null : score)}
              className={classes(
                'flex-1 items-center gap-1 rounded-lg border py-2.5',
                chosen
                  ? 'border-action bg-action'
                  : ['bg-surface', error ? 'border-alarm' : 'border-hairline']
              )}
            >
              {scale === 'mood' ? (
                <MoodFace mood={score} size={36} />
              ) : (
                <Text variant="title" tone={chosen ? 'snow' : 'ink'}>
                  {score}
                </Text>
              )}
              <Text
                variant="caption"
                tone={chosen ? 'snow' : 'soft'}
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
              >
                {scoreName(scale, score)}
              </Text>
            </Tappable>
          );
        })}
      </View>
      <ErrorLine error={error} />
    </>
  );
}
