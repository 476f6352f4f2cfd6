import { View } from 'react-native';
import { classes } from '@/lib/utils/classes.utils';
import { Button } from './button';
import { clearNotice, useNotice } from './snackbar.store';
import { Text } from './text';
import { useAnnouncement } from './use-announcement.hook';

/** The current notice. `className` places it within its parent. */
export function Snackbar({ className }: { className: string }) {
  const { notice } = useNotice();
  const action = notice?.action;
  useAnnouncement(notice?.message);

  return (
    <View
      role="status"
      aria-live="polite"
      pointerEvents="box-none"
      className={classes('absolute items-center', className)}
    >
      {notice && (
        <View
          pointerEvents="box-none"
          className="min-h-12 w-full max-w-[40rem] flex-row items-center overflow-hidden rounded-md border border-outline bg-surface"
        >
          <View className="w-1 self-stretch bg-action" />
          <View pointerEvents="none" className="flex-1 px-3 py-3">
            <Text variant="label">{notice.message}</Text>
          </View>
          {action && (
            <Button
              look="bare"
              label={action.label}
              onPress={() => {
                clearNotice();
                action.onPress();
              }}
            />
          )}
        </View>
      )}
    </View>
  );
}
