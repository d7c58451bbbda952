import { MIN_TOUCH_SIZE } from '../../component/theme/tokens';
import { useAppState } from '../../store/core/storeContext';
import { RACK_UNIT_MM } from '../../utils/length/listRouteLegs';
import { usePendingPlacement } from './usePendingPlacement';

/** Units are true to scale, or as high as a touch target on request and during a tap placement. */
export function useUnitPitchMm(pointsPerMm: number): number {
  const hasPlacement = usePendingPlacement() !== undefined;
  const areUnitsEnlarged = useAppState((state) => state.workspace.rackView?.areUnitsEnlarged);
  if (!hasPlacement && !areUnitsEnlarged) return RACK_UNIT_MM;
  return Math.max(RACK_UNIT_MM, MIN_TOUCH_SIZE / pointsPerMm);
}
