import Lock from 'lucide-react-native/icons/lock';
import Radio from 'lucide-react-native/icons/radio';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Banner } from '../../component/controls/Banner';
import { Button } from '../../component/controls/Button';
import { Icon } from '../../component/controls/Icon';
import { ScrollColumn } from '../../component/controls/ScrollColumn';
import { Section } from '../../component/controls/Section';
import { SegmentedControl } from '../../component/controls/SegmentedControl';
import { TextField } from '../../component/controls/TextField';
import { useFormField } from '../../component/controls/useFormField';
import { SPACING } from '../../component/theme/tokens';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { saveRouterEndpoint } from '../../store/live/liveCommands';
import { useLinkState, useRouterLink } from '../../store/live/routerLinkContext';
import { type DeviceInstance, ROUTER_PROTOCOLS, type RouterProtocol } from '../../types/records';
import {
  DEFAULT_PORTS,
  getRouterEndpoint,
  isUnsupportedRouter,
  parseHost,
  parsePort,
} from '../../utils/live/routerEndpoint';
import { RouterPickerCard } from './RouterPickerCard';

interface ConnectionFormProps {
  router: DeviceInstance;
  onSelectRouter: (instanceId: string) => void;
}

export function ConnectionForm({ router, onSelectRouter }: ConnectionFormProps): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const link = useRouterLink();
  const localization = useLocalization();
  const { translate } = localization;
  const isOnline = useLinkState((state) => state.isOnline);
  const savedEndpoint = getRouterEndpoint(graph, router);
  const [protocol, setProtocol] = useState(savedEndpoint.protocol);
  const hostField = useFormField(savedEndpoint.host, (text) => parseHost(text, localization));
  const portField = useFormField(String(savedEndpoint.port), (text) =>
    parsePort(text, localization),
  );

  function selectProtocol(newProtocol: RouterProtocol): void {
    if (portField.props.value === String(DEFAULT_PORTS[protocol]))
      portField.props.onChangeText(String(DEFAULT_PORTS[newProtocol]));
    setProtocol(newProtocol);
  }

  function submitForm(): void {
    const host = hostField.submitValue();
    const port = portField.submitValue();
    if (host === undefined || port === undefined) return;
    const target = { instanceId: router.id, protocol, host, port };
    saveRouterEndpoint(store, target);
    link.connect(target);
  }

  return (
    <ScrollColumn>
      <View style={styles.form}>
        <RouterPickerCard router={router} onSelect={onSelectRouter} />
        {isUnsupportedRouter(graph, router) && (
          <Banner
            tone="neutral"
            title={translate('live.form.unsupported')}
            message={translate('live.form.unsupportedHint')}
          />
        )}
        {!isOnline && (
          <Banner
            tone="warning"
            icon={WifiOff}
            title={translate('live.failure.offline.title')}
            message={translate('live.failure.offline.hint')}
          />
        )}
        <Section title={translate('live.form.protocol')}>
          <SegmentedControl
            accessibilityLabel={translate('live.form.protocol')}
            options={ROUTER_PROTOCOLS.map((value) => ({
              value,
              label: translate(`live.protocol.${value}`),
            }))}
            value={protocol}
            onChange={selectProtocol}
          />
        </Section>
        <View style={styles.row}>
          <TextField
            {...hostField.props}
            label={translate('live.form.host')}
            placeholder={translate('live.form.hostPlaceholder')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submitForm}
            style={styles.hostField}
          />
          <TextField
            {...portField.props}
            label={translate('live.form.port')}
            inputMode="numeric"
            enterKeyHint="go"
            onSubmitEditing={submitForm}
            style={styles.portField}
          />
        </View>
        <Button label={translate('live.form.connect')} icon={Radio} onPress={submitForm} />
        <View style={styles.row}>
          <Icon icon={Lock} color="textSecondary" size={18} />
          <AppText variant="secondary" style={styles.note}>
            {translate('live.form.readOnly')}
          </AppText>
        </View>
      </View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, paddingTop: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.md },
  hostField: { flex: 2 },
  portField: { flex: 1 },
  note: { flex: 1 },
});
