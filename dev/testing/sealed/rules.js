/** Any answer below 400. */
export const YES = 'yes';

// Every record in a sample request is the practitioner's, or their client's.
const CALLERS = [
  'owner',
  'admin',
  'practitioner',
  'colleague', // A practitioner to whom the client is not tied.
  'frontDesk',
  'outsider', // The owner of another practice, working in their own.
  'intruder', // The same person, naming this practice in X-Practice-Id.
  'deactivated', // An admin until a moment ago, whose token is still fresh.
  'signedOut',
  'platform',
  'platformElsewhere', // The platform key, with another practice in the path.
];

function answers(...statuses) {
  return Object.fromEntries(
    CALLERS.map((name, index) => [name, statuses[index]]),
  );
}

/** What each caller is answered. Nothing here is read from the server's own rules. */
// prettier-ignore
export const RULES = {
  //                        own. adm. pra. col. desk out. int. dea. sig. pla. else
  anyone:           answers(YES, YES, YES, YES, YES, YES, YES, YES, YES, YES, YES),
  anyUser:          answers(YES, YES, YES, YES, YES, YES, YES, YES, 401, 401, 401),

  anyMember:        answers(YES, YES, YES, YES, YES, YES, 403, 403, 401, 401, 401),
  anyClinician:     answers(YES, YES, YES, YES, 403, YES, 403, 403, 401, 401, 401),
  anyManager:       answers(YES, YES, 403, 403, 403, YES, 403, 403, 401, 401, 401),
  anyOwner:         answers(YES, 403, 403, 403, 403, YES, 403, 403, 401, 401, 401),

  ourMembers:       answers(YES, YES, YES, YES, YES, 404, 403, 403, 401, 401, 401),
  ourManagers:      answers(YES, YES, 403, 403, 403, 404, 403, 403, 401, 401, 401),
  ourOwner:         answers(YES, 403, 403, 403, 403, 404, 403, 403, 401, 401, 401),
  selfOrManagers:   answers(YES, YES, YES, 403, 403, 404, 403, 403, 401, 401, 401),
  selfOrSchedulers: answers(YES, YES, YES, 403, YES, 404, 403, 403, 401, 401, 401),

  clientTeam:       answers(YES, YES, YES, 404, YES, 404, 403, 403, 401, 401, 401),
  clientClinicians: answers(YES, YES, YES, 404, 403, 404, 403, 403, 401, 401, 401),
  clientAssigners:  answers(YES, YES, 403, 404, 403, 404, 403, 403, 401, 401, 401),

  author:           answers(403, 403, YES, 404, 403, 404, 403, 403, 401, 401, 401),
  recorder:         answers(404, 404, YES, 404, 403, 404, 403, 403, 401, 401, 401),
  assignee:         answers(404, 404, YES, 404, 404, 404, 403, 403, 401, 401, 401),
  uploader:         answers(422, 422, YES, 404, 422, 404, 403, 403, 401, 401, 401),
  scribeUser:       answers(403, 403, YES, 404, 403, 404, 403, 403, 401, 401, 401),

  // Discarding what one cannot see does nothing, as when it is already gone.
  authorOrNothing:  answers(403, 403, YES, YES, 403, YES, 403, 403, 401, 401, 401),

  anyPlatform:      answers(401, 401, 401, 401, 401, 401, 401, 401, 401, YES, YES),
  ourPlatform:      answers(401, 401, 401, 401, 401, 401, 401, 401, 401, YES, 404),
};

/** Someone of the clinic whom the rule lets through. */
export function allowedCaller(clinic, rule) {
  return clinic[
    ['practitioner', 'owner', 'platform'].find(name => rule[name] === YES)
  ];
}
