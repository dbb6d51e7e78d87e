import { faAlignLeft } from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCircleDot } from '@fortawesome/free-solid-svg-icons/faCircleDot';
import { faHashtag } from '@fortawesome/free-solid-svg-icons/faHashtag';
import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';

export const ACTIVITY_MODE_ICONS = { moment: faCircleDot, timed: faStopwatch };

export const FIELD_KIND_ICONS = {
  number: faHashtag,
  choice: faListUl,
  text: faAlignLeft,
  photo: faCamera,
};
