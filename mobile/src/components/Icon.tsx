import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type {ReactNode} from 'react';

import {colors} from '@bhunadi/mobile/src/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = {name: IconName; size?: number; color?: string};

/** Hidden from TalkBack: the adjacent text or the parent's label carries the meaning. */
export const Icon = ({
  name,
  size = 24,
  color = colors.secondaryText,
}: Props): ReactNode => (
  <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />
);
