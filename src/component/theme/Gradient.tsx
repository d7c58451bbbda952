import {
  type ComponentType,
  createContext,
  createElement,
  type ReactElement,
  useContext,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { LinearGradientProps } from '../../types/services';

/** `App` provides `Services.LinearGradient`. */
export const GradientContext = createContext<ComponentType<LinearGradientProps>>(View);

/** Fills its parent. As a container, it would be inset by its own padding on iOS. */
export function Gradient(props: Omit<LinearGradientProps, 'style'>): ReactElement {
  return createElement(useContext(GradientContext), { ...props, style: StyleSheet.absoluteFill });
}
