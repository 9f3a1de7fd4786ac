import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  PortalRegistryContext,
  type PortalLayer,
  type PortalRegistry,
} from '../context/OverlayContext';

/** Stacks portals above its children. Screen readers reach only the top layer. */
export function PortalHost({ children }: { children: ReactNode }): ReactNode {
  const [layers, setLayers] = useState<PortalLayer[]>([]);

  const registry = useMemo<PortalRegistry>(
    () => ({
      setLayer: (layer) =>
        setLayers((current) =>
          current.some(({ id }) => id === layer.id)
            ? current.map((existing) => (existing.id === layer.id ? layer : existing))
            : [...current, layer],
        ),
      removeLayer: (id) => setLayers((current) => current.filter((layer) => layer.id !== id)),
    }),
    [],
  );
  const topLayer = layers.filter((layer) => layer.isVisible).at(-1);

  // Without collapsable={false}, a change of aria-hidden re-parents the native views below.
  return (
    <PortalRegistryContext value={registry}>
      <View collapsable={false} aria-hidden={topLayer !== undefined} style={styles.content}>
        {children}
      </View>
      {layers.map((layer) => (
        <View
          key={layer.id}
          collapsable={false}
          aria-hidden={layer !== topLayer}
          style={[styles.layer, !layer.isVisible && styles.hiddenLayer]}
        >
          {layer.content}
        </View>
      ))}
    </PortalRegistryContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  hiddenLayer: { display: 'none' },
});
