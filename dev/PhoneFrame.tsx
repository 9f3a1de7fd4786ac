import type { CSSProperties, ReactElement } from 'react';

import { previewOptions } from './previewOptions';

function getUrlWithOption(name: string, value: string): string {
  const url = new URL(window.location.href);
  url.searchParams.set(name, value);
  return url.href;
}

/** Shows the app in an iframe, so that its modals and window dimensions are those of a phone. */
export function PhoneFrame(): ReactElement {
  const appUrl = getUrlWithOption('frame', '0');
  return (
    <main style={styles.page}>
      <iframe title="Pauta" src={appUrl} allow="camera; microphone" style={styles.phone} />
      <aside style={styles.panel}>
        <h1 style={styles.title}>Pauta</h1>
        <p style={styles.paragraph}>
          A browser preview of the phone app. The notebook is stored in this browser, and opens in
          one tab at a time.
        </p>
        {!previewOptions.shouldLoadSample && (
          <>
            <a href={getUrlWithOption('sample', '1')} style={styles.button}>
              Load the sample notebook
            </a>
            <p style={styles.paragraph}>The sample loads only into an empty notebook.</p>
          </>
        )}
        <a href={appUrl} style={styles.link}>
          Use the whole window
        </a>
      </aside>
    </main>
  );
}

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 56,
    background: '#DFE4F0',
    color: '#0F172A',
    font: '16px/1.5 system-ui, sans-serif',
  },
  phone: {
    width: 390,
    height: 'min(844px, 100vh - 48px)',
    border: '10px solid #0F172A',
    borderRadius: 36,
    background: '#F3F5FB',
    boxShadow: '0 24px 60px rgba(15, 23, 42, 0.3)',
  },
  panel: { display: 'flex', flexDirection: 'column', gap: 16, width: 280 },
  title: { margin: 0, fontSize: 36 },
  paragraph: { margin: 0, color: '#475569' },
  button: {
    padding: 14,
    borderRadius: 14,
    background: '#005AB4',
    color: '#FFFFFF',
    fontWeight: 600,
    textAlign: 'center',
    textDecoration: 'none',
  },
  link: { color: '#005AB4' },
} satisfies Record<string, CSSProperties>;
