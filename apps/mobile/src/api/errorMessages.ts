import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { ApiError, NetworkError } from './errors';

const messagesByCode: Record<string, MessageDescriptor> = {
  invalid_credentials: msg`The e-mail address or the password is wrong.`,
  no_company: msg`Your company has not set up access.`,
  invalid_code: msg`The code is wrong or has expired. Check it, or ask for a new one.`,
  rate_limited: msg`Too many attempts. Wait a few minutes and try again.`,
  forbidden: msg`You don't have permission to do this.`,
  not_found: msg`This no longer exists, or you no longer have access to it.`,
  record_deleted: msg`Someone has deleted this.`,
  invalid_request: msg`Some of the details were not accepted. Check them and try again.`,
  attachment_not_found: msg`A photo or file is no longer available. Remove it and send again.`,
  unsupported_file_type: msg`A file is of the wrong type. Only photos, PDF, DWG and DXF can be sent.`,
  file_too_large: msg`A file is too large to send.`,
  payload_too_large: msg`This is too large to send.`,
  email_in_use: msg`Another user already has this e-mail address.`,
  email_locked: msg`The e-mail address can't be changed after the person has signed in.`,
  last_admin: msg`The company needs an admin. First give that role to someone who has signed in.`,
  deletion_requested: msg`This person has asked for their data to be deleted, and can't be changed.`,
  invitation_not_pending: msg`This person has already signed in, or is deactivated.`,
  too_many_tokens: msg`The company has too many tracker keys. Revoke one first.`,
  too_many_status_changes: msg`This deviation has had too many updates. It can only be closed now.`,
  tracker_in_use: msg`Another machine or vehicle already has this tracker ID.`,
  report_too_large: msg`This period has too many photos for one report. Choose a shorter one.`,
  project_closed: msg`The project is closed and takes no new jobs.`,
  trip_confirmed: msg`The driver has already confirmed this trip.`,
  user_active: msg`This person has been activated again. Deactivate them first.`,
  user_inactive: msg`This person is deactivated.`,
  header_not_found: msg`No row with column names was found. Check the names, and save the file as XLSX or CSV.`,
  unreadable_spreadsheet: msg`The file can't be read. Save it again as XLSX or CSV.`,
  spreadsheet_too_large: msg`The file is too large. The limit is 5 MB and 5 000 rows.`,
  asset_inactive: msg`This machine or vehicle is deactivated.`,
  too_many_documents: msg`This machine or vehicle can't hold more documents. Remove one first.`,
  template_in_use: msg`A machine or vehicle uses this checklist. Give it another checklist first.`,
};

export function getErrorCodeMessage(code: string): MessageDescriptor {
  return messagesByCode[code] ?? msg`The server couldn't do this. Try again in a moment.`;
}

export function getErrorMessage(error: unknown): MessageDescriptor {
  if (error instanceof ApiError) return getErrorCodeMessage(error.code);
  if (error instanceof NetworkError) return msg`No contact with the server. Try again when you have coverage.`;
  return msg`Something went wrong on this phone. Check that it has free storage, and try again.`;
}
