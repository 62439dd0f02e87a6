import '../../fonts.css';

/** Always true: a browser renders text in the fallback font until a font file has loaded. */
export function useAreFontsReady(): boolean {
  return true;
}
