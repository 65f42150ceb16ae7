export interface Links {
  /** False when nothing on the device opened the link. */
  open(url: string): Promise<boolean>;
  /** Opens an https link in the in-app browser. */
  openInBrowser(url: string): Promise<void>;
  /** A hint only: a browser cannot know, and says false. */
  isInstalled(url: string): Promise<boolean>;
  /** Some apps exist only there, or take another link there. */
  onAndroid: boolean;
}
