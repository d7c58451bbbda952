import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
import type { CatalogueDevice } from '../../types/catalogue';
import type { Socket } from '../../types/socket';
import { DeviceOverview } from './DeviceOverview';
import { PanelViewer } from './PanelViewer';
import { SocketRow } from './SocketRow';

interface DeviceDetailProps {
  device: CatalogueDevice;
  /** Buttons below the device's name. */
  actions?: ReactNode;
  /** Stays visible below the socket list. */
  footer?: ReactNode;
}

/** The panels stay in view above or beside the socket list, so that a highlight is always visible. */
export function DeviceDetail({ device, actions, footer }: DeviceDetailProps): ReactElement {
  const listRef = useRef<FlashListRef<Socket>>(null);
  const [selectedSocketId, setSelectedSocketId] = useState<string>();
  const isSideBySide = useIsLowLayout();
  const { sockets } = device;

  function selectSocketOnPanel(socket: Socket | undefined): void {
    setSelectedSocketId(socket?.id);
    if (socket)
      void listRef.current?.scrollToIndex({ index: sockets.indexOf(socket), viewPosition: 0.5 });
  }

  return (
    <View style={[styles.fill, isSideBySide && styles.columns]}>
      <PanelViewer
        isFullHeight={isSideBySide}
        device={device}
        selectedSocket={sockets.find(({ id }) => id === selectedSocketId)}
        onSelectSocket={selectSocketOnPanel}
      />
      <View style={styles.fill}>
        <FlashList
          ref={listRef}
          data={sockets}
          keyExtractor={(socket) => socket.id}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={<DeviceOverview device={device} actions={actions} />}
          renderItem={({ item: socket, index }) => (
            <SocketRow
              socket={socket}
              isFirst={index === 0}
              isLast={index === sockets.length - 1}
              isSelected={socket.id === selectedSocketId}
              onPress={() => setSelectedSocketId(socket.id)}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  content: { padding: SCREEN_MARGIN, paddingBottom: SPACING.xl },
});
