import type { Confirmation, Section, User } from '@exam-results/core/contract';
import type { SharedRoutes } from './routes';

export type StaffRoutes = SharedRoutes & {
  Home: undefined;
  /** The four steps, as a stack of their own. */
  NewUpload: undefined;
};

/** Without params, a form creates. */
export type AdminRoutes = StaffRoutes & {
  AccountForm: { account: User } | undefined;
  Sections: undefined;
  SectionForm: { section: Section } | undefined;
};

export type UploadRoutes = {
  UploadFile: undefined;
  UploadDetails: undefined;
  UploadPreview: undefined;
  UploadDone: Confirmation & { examName: string };
};
