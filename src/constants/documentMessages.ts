export const SHARE_FAILED_MESSAGE = "Couldn't share the PDF. Nothing was lost, so try again.";
export const PRINT_FAILED_MESSAGE =
  "Couldn't print. Nothing was lost, so try again or share the PDF.";
