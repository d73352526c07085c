import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { colours } from '@/constants/theme';
import type { PdfViewProps } from '@/types/device';

const failure = { message: 'Check the connection and try again.', isConnection: true };

export function PdfView({ url, title }: PdfViewProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const fail = (): void => setFailedUrl(url);

  if (failedUrl === url) return <ErrorState error={failure} onRetry={() => setFailedUrl(null)} />;
  return (
    <WebView
      // A change after the # alone would not reload the page.
      key={url}
      accessibilityLabel={title}
      source={{ uri: url }}
      startInLoadingState
      renderLoading={() => (
        <View style={[StyleSheet.absoluteFill, styles.page]}>
          <LoadingState />
        </View>
      )}
      onError={fail}
      onHttpError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      allowsLinkPreview={false}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colours.page } });
