import { MAX_NAME_LENGTH } from '@groundworks/domain/common/fields';
import type { ImportError, ImportErrorReason } from '@groundworks/domain/imports/schemas';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export function getImportErrorMessage({ reason, value }: ImportError, choiceList: string): MessageDescriptor {
  const messagesByReason: Record<ImportErrorReason, MessageDescriptor> = {
    missing_column: msg`The file needs this column.`,
    duplicate_column: msg`Another column means the same. Remove or rename one of them.`,
    malformed_quotes: msg`A quotation mark is not closed, so the rest of the file can't be read.`,
    extra_cells: msg`The row has more cells than there are column names.`,
    missing_value: msg`Fill in this cell.`,
    too_long: msg`The text is longer than ${MAX_NAME_LENGTH} characters.`,
    invalid_email: msg`“${value}” is not an e-mail address.`,
    invalid_choice: msg`“${value}” is not one of: ${choiceList}.`,
    invalid_date: msg`“${value}” is not a date. Write it as YYYY-MM-DD.`,
    ambiguous_date: msg`“${value}” can mean more than one date. Write it as YYYY-MM-DD.`,
    invalid_number: msg`“${value}” is not a number.`,
    ambiguous_number: msg`“${value}” can be read in two ways. Write it without a thousands separator.`,
    rounded_number: msg`Excel has rounded this to “${value}”. Format the column as text, and enter it again.`,
    out_of_range: msg`“${value}” is out of range. A position is in decimal degrees, and a radius is 10 to 10 000 whole metres.`,
    duplicate_row: msg`“${value}” is on an earlier row too.`,
    no_match: msg`“${value}” is not in the app. Check the spelling, or add it first.`,
    ambiguous_match: msg`“${value}” matches more than one entry in the app.`,
    email_in_use: msg`“${value}” is used in another company.`,
    tracker_in_use: msg`Another machine or vehicle already has this tracker ID.`,
    deletion_requested: msg`This person has asked for their data to be deleted, and can't be changed.`,
    last_admin: msg`The company needs an admin. First give that role to someone who has signed in.`,
  };
  return messagesByReason[reason];
}
