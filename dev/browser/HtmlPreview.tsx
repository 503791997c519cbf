import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HtmlPreviewProps } from '@/services/htmlPreview';

/** An iframe ignores the viewport tag that a WebView obeys, so it is scaled to the same effect. */
export function BrowserHtmlPreview({ html, accessibilityLabel, isInteractive }: HtmlPreviewProps) {
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const viewportWidth = Number(/content="width=(\d+)/.exec(html)?.[1]);
  const scale = layout.width / viewportWidth;

  return (
    <View style={styles.container} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          title={accessibilityLabel}
          srcDoc={html}
          sandbox="allow-same-origin"
          scrolling={isInteractive ? 'auto' : 'no'}
          tabIndex={isInteractive ? 0 : -1}
          style={{
            position: 'absolute',
            width: viewportWidth,
            height: layout.height / scale,
            border: 0,
            colorScheme: 'light',
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
            pointerEvents: isInteractive ? 'auto' : 'none',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
