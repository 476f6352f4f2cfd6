import '@/i18n';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { QuestionDialog } from '@/components/ui/question-dialog';
import { SheetLayer } from '@/components/ui/sheet-frame';
import { FollowUpGate } from '@/features/backup/components/follow-up-gate';
import { FirstRunScreen } from '@/features/onboarding/screens/first-run-screen';
import { useStored } from '@/lib/storage/stored-value';
import { SectionKeeper } from '@/sections/components/section-keeper';
import { RegistryContext } from '@/sections/hooks/use-sections.hook';
import { firstRunDone } from '@/sections/layout.store';
import { FONT_FILES } from '@/theme/fonts';
import { SchemeProvider } from '@/theme/scheme-provider';
import { LogbookProvider } from './logbook-provider';
import { REGISTRY } from './registry';
import { SyncProvider } from './sync-provider';

void preventAutoHideAsync();

function Screens() {
  // First run stands in front of the routes, so a link continues to its target afterwards.
  if (!useStored(firstRunDone)) return <FirstRunScreen />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <SectionKeeper />
    </>
  );
}

export function AppRoot() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  return (
    <GestureHandlerRootView>
      <SchemeProvider>
        <RegistryContext value={REGISTRY}>
          <LogbookProvider>
            <FollowUpGate>
              <SyncProvider>
                <SheetLayer>
                  {(fontsLoaded || !!fontError) && <Screens />}
                </SheetLayer>
              </SyncProvider>
            </FollowUpGate>
            <QuestionDialog />
          </LogbookProvider>
        </RegistryContext>
      </SchemeProvider>
    </GestureHandlerRootView>
  );
}
