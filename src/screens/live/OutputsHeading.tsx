import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { SectionHeading } from '../../component/controls/SectionHeading';
import { useLocalization } from '../../store/core/storeContext';
import { selectIsReceiving, useLinkState } from '../../store/live/routerLinkContext';
import type { LiveRow } from '../../types/live';
import type { DeviceInstance } from '../../types/records';
import { differsFromPlan } from '../../utils/live/liveRows';

interface OutputsHeadingProps {
  router: DeviceInstance;
  rows: readonly LiveRow[];
}

/** Counts the differences from the planned routing, but only while the table is current. */
export function OutputsHeading({ router, rows }: OutputsHeadingProps): ReactElement {
  const { translate } = useLocalization();
  const isReceiving = useLinkState(selectIsReceiving);
  if (!isReceiving) return <SectionHeading title={translate('live.table.outdatedTitle')} />;

  const count = rows.filter(differsFromPlan).length;
  return (
    <SectionHeading
      title={translate('live.table.title')}
      trailing={
        router.plannedCrosspoints && (
          <AppText variant="label" color={count > 0 ? 'warning' : 'success'} style={styles.count}>
            {count > 0
              ? translate('live.table.differenceCount', { count })
              : translate('live.table.asPlanned')}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ count: { maxWidth: '70%', textAlign: 'right' } });
