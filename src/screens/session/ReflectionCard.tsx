import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIMITS, NOTE_LENGTH } from '../../domain/limits';
import { lengthOf, shorten } from '../../domain/names';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useSend, useSession } from './sessionActor';

const RATINGS = Array.from({ length: LIMITS.rating.max }, (_, index) => index + 1);

/** Both answers are optional, and saved as they are given. */
export function ReflectionCard(): ReactNode {
  const { t } = useTranslation();
  const { brass, outline } = usePalette();
  const send = useSend();
  const given = useSession(({ context }) => context.reflection.rating ?? 0);
  const [text, setText] = useState('');

  function type(typed: string): void {
    setText(typed);
    send({ type: 'REFLECT', reflection: { note: shorten(typed.trim(), NOTE_LENGTH) || null } });
  }

  return (
    <Card title={t('summary.howWasIt')}>
      <Row role="radiogroup" aria-label={t('summary.rating')} gap="none">
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === given}
            label={t('summary.stars', { rating })}
            style={styles.star}
            onPress={() =>
              send({ type: 'REFLECT', reflection: { rating: rating === given ? null : rating } })
            }
          >
            <Icon
              name="star"
              size={32}
              solid={rating <= given}
              color={rating <= given ? brass : outline}
            />
          </Touchable>
        ))}
      </Row>
      <TextField
        label={t('summary.note')}
        value={text}
        onChangeText={type}
        error={
          lengthOf(text.trim()) > NOTE_LENGTH
            ? t('summary.noteTooLong', { max: NOTE_LENGTH })
            : undefined
        }
        multiline
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: 'center' },
});
