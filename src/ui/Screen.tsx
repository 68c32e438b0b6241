import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Column, Row } from './Stack';
import { Heading } from './Text';
import { usePalette } from './theme';
import { column, space } from './tokens';
import { useKeyboardVisible } from './useKeyboardVisible';
import { useLandscape } from './useLandscape';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  /** With a title comes the Back button. */
  title?: string;
  /** Lies under everything, out to the screen's very edges. */
  backdrop?: ReactNode;
  children?: ReactNode;
}

/** Keeps its content clear of the system's bars and of the keyboard. */
export function Screen({ title, backdrop, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { ground } = usePalette();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.fill, { backgroundColor: ground }]}
    >
      {backdrop}
      <SafeAreaView style={styles.fill}>
        {title !== undefined && (
          <Row gap="xs" style={styles.header}>
            <Button label={t('common.back')} icon="back" iconOnly kind="quiet" onPress={goBack} />
            <Heading level={1} numberOfLines={2} fill>
              {title}
            </Heading>
          </Row>
        )}
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** The part of a screen that scrolls. It takes focus, so that a keyboard can scroll it too. */
export function Body({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={styles.body}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

interface ListBodyProps<Item> {
  /** Undefined while they load. */
  items: readonly Item[] | undefined;
  render: (item: Item) => ReactNode;
  /** About how many items fill a phone. The rest are drawn after the screen has appeared. */
  firstScreenful: number;
  onEndReached: () => void;
  header?: ReactNode;
  empty: ReactNode;
}

/** The body of a screen that is one long list. */
export function ListBody<Item extends { id: string }>({
  items,
  render,
  firstScreenful,
  onEndReached,
  header,
  empty,
}: ListBodyProps<Item>): ReactNode {
  if (!items?.length) return <Body>{items && empty}</Body>;
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => <>{render(item)}</>}
      ListHeaderComponent={header ? <>{header}</> : undefined}
      initialNumToRender={firstScreenful}
      maxToRenderPerBatch={firstScreenful}
      windowSize={5}
      onEndReached={onEndReached}
      contentContainerStyle={styles.body}
    />
  );
}

/** Fixed below the body. Hidden while a landscape keyboard leaves too little height for both. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { line } = usePalette();
  const isLandscape = useLandscape();
  const isKeyboardVisible = useKeyboardVisible();
  if (isLandscape && isKeyboardVisible) return null;
  return (
    <View style={[styles.rule, { borderColor: line }]}>
      <Column gap="sm" style={styles.footer}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { ...column, paddingVertical: space.sm, paddingStart: space.xs, paddingEnd: space.lg },
  body: { ...column, flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
  rule: { borderTopWidth: 1 },
  footer: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md },
});
