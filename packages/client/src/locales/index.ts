import { auth } from './auth';
import { clock } from './clock';
import { common } from './common';
import { fraud } from './fraud';
import { home } from './home';
import { months } from './months';
import { office } from './office';
import { people } from './people';
import { requests } from './requests';
import { roster } from './roster';
import { selfie } from './selfie';
import { shell } from './shell';
import { support } from './support';
import { terminals } from './terminals';
import { days } from './days';
import { phone } from './phone';

/** Each text is a pair, English then Indonesian, so that neither can be missing. */
export const wordings = {
  common,
  shell,
  auth,
  home,
  clock,
  selfie,
  fraud,
  requests,
  terminals,
  roster,
  days,
  months,
  people,
  support,
  phone,
  office,
};
