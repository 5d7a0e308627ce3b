import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {Icon} from '@bhunadi/mobile/src/components/Icon';
import {Text} from '@bhunadi/mobile/src/components/Text';
import type {FieldListItem} from '@bhunadi/mobile/src/model/field/Field';
import {FieldCard} from '@bhunadi/mobile/src/screens/FieldListScreen/components/FieldCard';
import {colors, radii, spacing, tones} from '@bhunadi/mobile/src/theme';

type Props = {field: FieldListItem; onDelete: () => void};

/** A left swipe calls `onDelete` and closes at once, so a recycled row is never left open. */
export const FieldRow = ({field, onDelete}: Props): ReactNode => {
  const {t} = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);

  const handleOpen = (): void => {
    swipeable.current?.close();
    onDelete();
  };

  const renderDeleteAction = (): ReactNode => (
    <View aria-hidden style={styles.deleteAction}>
      <Icon name="delete-outline" color={colors.inverseText} />
      <Text variant="label" color={colors.inverseText}>
        {t('general.delete')}
      </Text>
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={handleOpen}>
      <FieldCard field={field} onDelete={onDelete} />
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  deleteAction: {
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: tones.danger.foreground,
  },
});
