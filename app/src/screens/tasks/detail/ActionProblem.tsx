import {Banner} from 'src/components/feedback/Banner';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';

type Props = {problem?: string};

/** Says why the button beneath it cannot work, or did not. */
export function ActionProblem({problem}: Props) {
  if (useIsOffline()) return <Banner inset message="Needs connection" />;
  return problem ? <Banner inset tone="danger" message={problem} /> : null;
}
