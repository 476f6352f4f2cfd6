import { useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/utils/classes.utils';
import type { ChatMessage } from '../assistants';
import { AiNotice } from './ai-notice';

function Bubble({ role, text }: ChatMessage) {
  const { t } = useTranslation();
  return (
    <View
      role="article"
      aria-label={t(`ai.coach.roles.${role}`)}
      className={classes(
        'max-w-[88%] gap-2 rounded-lg border border-hairline px-4 py-3',
        role === 'user' ? 'self-end bg-glow' : 'self-start bg-surface'
      )}
    >
      <Text selectable>{text}</Text>
      {role === 'coach' && <AiNotice />}
    </View>
  );
}

/** The messages so far, with the last one kept in view. */
export function ChatLog({
  messages,
  children
}: PropsWithChildren<{ messages: ChatMessage[] }>) {
  const scroller = useRef<ScrollView>(null);
  const showLast = () => scroller.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onLayout={showLast}
      onContentSizeChange={showLast}
      keyboardShouldPersistTaps="handled"
    >
      <View aria-live="polite" className="gap-3 px-4 py-2">
        {messages.map((message, index) => (
          <Bubble key={index} {...message} />
        ))}
        {children}
      </View>
    </ScrollView>
  );
}
