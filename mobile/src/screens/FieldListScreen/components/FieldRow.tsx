import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {Icon} from '@bhunadi/mobile/src/components/Icon';
import {Text} from '@bhunadi/mobile/src/components/Text';
import type {FieldListItem} from '@bhunadi/mobile/src/model/field/Field';
import {FieldCard} from '@bhunadi/mobile/src/screens/FieldListScreen/components/FieldCard';
import {colors, radii, spacing, tones} from '@bhunadi/mobile/src/theme';

/** The distances in dp at which a drag counts as horizontal or vertical, and as a request to delete. */
const DIRECTION_THRESHOLD = 16;
const DELETE_THRESHOLD = 80;

type Props = {field: FieldListItem; onDelete: () => void};

/** A left swipe calls `onDelete`. The row always slides back, so a recycled row is never open. */
export const FieldRow = ({field, onDelete}: Props): ReactNode => {
  const {t} = useTranslation();
  const [translateX] = useState(() => new Animated.Value(0));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-DIRECTION_THRESHOLD)
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onUpdate(({translationX}) =>
      translateX.setValue(Math.min(translationX, 0)),
    )
    .onEnd(({translationX}, isCompleted) => {
      Animated.spring(translateX, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: true,
      }).start();
      if (isCompleted && translationX < -DELETE_THRESHOLD) {
        onDelete();
      }
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false}>
        <View aria-hidden style={styles.deleteAction}>
          <Text variant="label" color={colors.inverseText}>
            {t('general.delete')}
          </Text>
          <Icon name="delete-outline" color={colors.inverseText} />
        </View>
        <Animated.View style={{transform: [{translateX}]}}>
          <FieldCard field={field} onDelete={onDelete} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  deleteAction: {
    position: 'absolute',
    // Stays behind the card's anti-aliased corners.
    inset: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: tones.danger.foreground,
  },
});
