import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { classes } from '@/lib/utils/classes.utils';
import { Button } from './button';
import { clearNotice, useNotice } from './snackbar.store';
import { Text } from './text';

/** The current notice. `className` places it within its parent. */
export function Snackbar({ className }: { className: string }) {
  const { notice } = useNotice();
  const action = notice?.action;

  useEffect(() => {
    // iOS has no live regions.
    if (notice && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(notice.message);
    }
  }, [notice]);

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
          className="min-h-12 w-full max-w-xl flex-row items-center overflow-hidden rounded-md border border-outline bg-surface"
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
