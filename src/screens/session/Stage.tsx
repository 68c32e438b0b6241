import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { onStage, type Palette, SCRIM } from '../../ui/palettes';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { PaletteContext, usePalette } from '../../ui/theme';
import { column, space } from '../../ui/tokens';
import { useLandscape } from '../../ui/useLandscape';

export interface SessionViewProps {
  onEnd: () => void;
}

interface StageProps extends SessionViewProps {
  kind: keyof Palette['stage'];
  /** The camera's picture. Whatever is drawn over it gets a darker backing. */
  backdrop?: ReactNode;
  /** Beside End. */
  header: ReactNode;
  controls: ReactNode;
  children: ReactNode;
}

/**
 * The frame of a running session, in its phase's colour. The controls are under the content or, in
 * landscape, beside it, and always across the screen from End.
 */
export function Stage({
  kind,
  backdrop,
  header,
  controls,
  children,
  onEnd,
}: StageProps): ReactNode {
  const { t } = useTranslation();
  const base = usePalette();
  const landscape = useLandscape();
  const overPicture = backdrop !== undefined;
  const palette = useMemo(
    () => ({
      ...onStage(base, base.stage[kind]),
      ...(overPicture && { tint: SCRIM, surface: SCRIM }),
    }),
    [base, kind, overPicture],
  );

  return (
    <PaletteContext value={palette}>
      <Screen backdrop={backdrop}>
        <Column fill style={styles.stage}>
          <Row>
            <Button label={t('runner.end')} icon="close" onPress={onEnd} />
            {header}
          </Row>
          <Column gap={landscape ? 'xl' : 'md'} fill style={landscape && styles.sideBySide}>
            {children}
            <Column gap="sm" style={landscape ? styles.beside : styles.under}>
              {controls}
            </Column>
          </Column>
        </Column>
      </Screen>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  stage: { paddingHorizontal: space.lg, paddingVertical: space.md },
  sideBySide: { flexDirection: 'row' },
  beside: { width: '32%', minWidth: 190, maxWidth: 340, justifyContent: 'center' },
  under: column,
});
