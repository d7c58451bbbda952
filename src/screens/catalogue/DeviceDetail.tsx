import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../../component/theme/tokens';
import type { CatalogueDevice } from '../../types/catalogue';
import type { Socket } from '../../types/socket';
import { DeviceOverview } from './DeviceOverview';
import { PanelViewer } from './PanelViewer';
import { SocketRow } from './SocketRow';

interface DeviceDetailProps {
  device: CatalogueDevice;
  /** Buttons below the device's name. */
  actions?: ReactNode;
}

/** The panels stay in view above the scrolling socket list, so that a highlight is always visible. */
export function DeviceDetail({ device, actions }: DeviceDetailProps): ReactElement {
  const listRef = useRef<FlashListRef<Socket>>(null);
  const [selectedSocketId, setSelectedSocketId] = useState<string>();
  const { sockets } = device;

  function selectSocketOnPanel(socket: Socket | undefined): void {
    setSelectedSocketId(socket?.id);
    if (socket)
      void listRef.current?.scrollToIndex({ index: sockets.indexOf(socket), viewPosition: 0.5 });
  }

  return (
    <>
      <PanelViewer
        device={device}
        selectedSocket={sockets.find(({ id }) => id === selectedSocketId)}
        onSelectSocket={selectSocketOnPanel}
      />
      <FlashList
        ref={listRef}
        data={sockets}
        keyExtractor={(socket) => socket.id}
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
    </>
  );
}

const styles = StyleSheet.create({ content: { padding: SCREEN_MARGIN } });
