import {
  type ComponentType,
  createContext,
  createElement,
  type ReactElement,
  useContext,
} from 'react';
import { View } from 'react-native';

import type { LinearGradientProps } from '../../types/services';

/** `App` provides `Services.LinearGradient`. */
export const GradientContext = createContext<ComponentType<LinearGradientProps>>(View);

export function Gradient(props: LinearGradientProps): ReactElement {
  return createElement(useContext(GradientContext), props);
}
