// The package's root module imports react-native-webview, which has no web build.
declare module 'react-native-pell-rich-editor/src/editor' {
  export function createHTML(options: object): string;
}
