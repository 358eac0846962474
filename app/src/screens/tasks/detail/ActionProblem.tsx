import {Banner} from 'src/components/feedback/Banner';
import {NEEDS_CONNECTION} from 'src/helpers/problemLabel';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';

type Props = {problem?: string};

/** Says why the button beneath it cannot work, or did not. */
export function ActionProblem({problem}: Props) {
  if (useIsOffline()) return <Banner inset message={NEEDS_CONNECTION} />;
  return problem ? <Banner inset tone="danger" message={problem} /> : null;
}
