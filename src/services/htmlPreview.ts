export interface HtmlPreviewProps {
  /** A self-contained document. The width in its viewport tag is scaled to the view's width. */
  html: string;
  accessibilityLabel: string;
  /** False for a thumbnail, which neither scrolls nor zooms. */
  isInteractive: boolean;
}
