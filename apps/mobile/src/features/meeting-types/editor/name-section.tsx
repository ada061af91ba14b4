import { PALETTE, PALETTE_NAMES } from '@repo/design-tokens';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card';
import { FormTextField } from '../../../ui/form-fields';
import { Row } from '../../../ui/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import type { EditorSectionProps } from './meeting-type-form';

function ColorPicker({ control }: EditorSectionProps): ReactNode {
  const { field } = useController({ control, name: 'color' });
  return (
    <Row role="radiogroup" aria-label="Color" style={styles.colors}>
      {PALETTE_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={name === field.value}
          onPress={() => field.onChange(name)}
          style={styles.target}
        >
          {name === field.value && <View style={[styles.ring, { borderColor: PALETTE[name].solid }]} />}
          <View style={[styles.swatch, { backgroundColor: PALETTE[name].solid }]} />
        </Touchable>
      ))}
    </Row>
  );
}

export function NameSection({ control, meetingType }: EditorSectionProps): ReactNode {
  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        variant="row"
        label="Name"
        placeholder="Discovery call"
        enterKeyHint="done"
        autoFocus={!meetingType}
      />
      <FormTextField
        control={control}
        name="description"
        variant="row"
        label="Description"
        placeholder="Shown on your booking page"
        multiline
      />
      <ColorPicker control={control} />
    </Card>
  );
}

const styles = StyleSheet.create({
  colors: { justifyContent: 'space-between', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 28, height: 28, borderRadius: 14 },
  ring: { position: 'absolute', width: 36, height: 36, borderRadius: 18, borderWidth: 2 },
});
