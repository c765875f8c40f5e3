/*
 * In a browser, the navigator gives a covered screen `display: none`. A list there would measure every row
 * as zero, mount them all, fetch every page and lose its place. So the screen keeps its layout, unseen.
 */
[aria-hidden='true'][style*='display: none']:has([role='main']) {
  display: flex !important;
  visibility: hidden;
}
