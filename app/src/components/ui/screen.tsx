import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from './button';
import { Sky } from './sky';
import { MAX_BAR_TEXT_SCALE, Text } from './text';

const GUTTER = 16;

export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden bg-page" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <Sky />
      {children}
    </View>
  );
}

/** The head of a tab's screen. */
export function PageTitle({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View className="min-h-17 flex-row items-center gap-2 px-4 py-3">
      <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE} className="flex-1">{title}</Text>
      {children}
    </View>
  );
}

type HeaderProps = { title: string; subtitle?: ReactNode; action?: ReactNode };

/** The head of a screen that was opened from another. */
export function Header({ title, subtitle, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <RoundButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <View className="flex-1 items-center">
        <Text role="heading" variant="header" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE} className="max-w-full text-center">{title}</Text>
        {typeof subtitle === 'string'
          ? <Text variant="caption" tone="soft" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>{subtitle}</Text>
          : subtitle}
      </View>
      <View className="w-11">{action}</View>
    </View>
  );
}

/** The pinned bar at the foot of a screen. */
export function ActionBar(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View className="gap-2 border-t border-line bg-card px-4 pt-3" style={{ paddingBottom: bottom + 12 }} {...props} />;
}

type ScrollBodyProps = {
  children: ReactNode;
  footer: ReactNode;
  /** A result that appears at the end of the content, and is brought into view. */
  scrollToEndOn?: unknown;
};

/** A form over a pinned bar of actions. Both stay above the keyboard. */
export function ScrollBody({ children, footer, scrollToEndOn }: ScrollBodyProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const aboveKeyboard = Math.max(0, footerHeight - bottom);

  useEffect(() => {
    if (scrollToEndOn)
      scrollRef.current?.scrollToEnd();
  }, [scrollToEndOn]);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        bottomOffset={aboveKeyboard + 2 * GUTTER}
        extraKeyboardSpace={-bottom}
        style={{ flex: 1 }}
      >
        <View className="gap-3 px-4 pt-2 pb-6">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <ActionBar onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</ActionBar>
      </KeyboardStickyView>
    </>
  );
}
