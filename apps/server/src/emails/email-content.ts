export interface EmailLink {
  label: string;
  url: string;
}

export interface EmailLinkGroup {
  title: string;
  links: EmailLink[];
}

/** The content of an email, from which both its HTML and its text part are rendered. All strings are plain text. */
export interface EmailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A verification code, shown large. */
  code?: string;
  details?: { label: string; value: string }[];
  /** Rows of small links, such as the slots of each day. */
  linkGroups?: EmailLinkGroup[];
  /** The first is the primary button. */
  actions?: EmailLink[];
  footnote?: string;
}
