/**
 * `tracker` sends an ingest token, `deactivated` is a former admin, and `stranger` is another company's admin. `owner`
 * is the operator who wrote, drove or joined what a request names, and `colleague` is an operator who did not.
 */
export const CALLER_NAMES = [
  'anonymous',
  'tracker',
  'deactivated',
  'stranger',
  'colleague',
  'owner',
  'foreman',
  'admin',
] as const;

/** Stands for the row's `successStatus`. */
export const OK = 'ok';

export type Policy = (number | typeof OK)[];

// A policy that ends in `Record` is for a request that names a stored record. With the others, the stranger acts in
// the stranger's own company.
// prettier-ignore
export const policies = {
  //                    anonymous tracker deactivated stranger colleague owner foreman admin
  public:              [OK,       OK,     OK,         OK,      OK,       OK,   OK,     OK ],
  trackers:            [401,      OK,     401,        401,     401,      401,  401,    401],
  everyone:            [401,      401,    401,        OK,      OK,       OK,   OK,     OK ],
  foremen:             [401,      401,    401,        OK,      403,      403,  OK,     OK ],
  admins:              [401,      401,    401,        OK,      403,      403,  403,    OK ],
  sharedRecord:        [401,      401,    401,        404,     OK,       OK,   OK,     OK ],
  foremanRecord:       [401,      401,    401,        404,     403,      403,  OK,     OK ],
  adminRecord:         [401,      401,    401,        404,     403,      403,  403,    OK ],
  // Everyone reads it, and its author and foremen write it.
  authoredRecord:      [401,      401,    401,        404,     403,      OK,   OK,     OK ],
  // Everyone reads it, and only its author writes it.
  authorOnlyRecord:    [401,      401,    401,        404,     403,      OK,   403,    403],
  // Its owner and foremen read it, and only its owner writes it.
  readPersonalRecord:  [401,      401,    401,        404,     404,      OK,   OK,     OK ],
  writePersonalRecord: [401,      401,    401,        404,     404,      OK,   403,    403],
  // Only members or the uploader know of it, whatever their role.
  privateRecord:       [401,      401,    401,        404,     404,      OK,   404,    404],
} satisfies Record<string, Policy>;
