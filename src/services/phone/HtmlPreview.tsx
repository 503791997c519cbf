import { lazy, Suspense } from 'react';
import { StyleSheet } from 'react-native';

import type { HtmlPreviewProps } from '../htmlPreview';

const WebView = lazy(() => import('react-native-webview'));

/** The URL under which a WebView loads an HTML string. */
const DOCUMENT_URL = 'about:blank';

export function PhoneHtmlPreview({ html, accessibilityLabel, isInteractive }: HtmlPreviewProps) {
  return (
    <Suspense>
      <WebView
        aria-label={accessibilityLabel}
        source={{ html }}
        javaScriptEnabled={false}
        // A URL outside the whitelist would open in the browser instead of being refused below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === DOCUMENT_URL}
        dataDetectorTypes={['none']}
        textZoom={100}
        scrollEnabled={isInteractive}
        showsVerticalScrollIndicator={isInteractive}
        style={styles.webView}
      />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
