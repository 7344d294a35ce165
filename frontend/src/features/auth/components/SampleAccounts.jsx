import { DEMO_CODE } from '@tenant-housing/common/rules/limits';
import { dotted } from '@tenant-housing/common/text/names';
import { ListCard } from '../../../components/Card';
import { ErrorBanner } from '../../../components/feedback/ErrorBanner';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useText } from '../../../contexts/LanguageContext';
import { useSignIn } from '../useSignIn';

const ROLE_LOOKS = {
  resident: { icon: 'home-outline', tone: 'green' },
  company: { icon: 'office-building-outline', tone: 'blue' },
  staff: { icon: 'wrench-outline', tone: 'amber' },
};

const SITUATIONS = {
  'arriving@example.com': 'home.pending.beforeArrival',
  'stefan@example.com': 'home.phases.moveOutOpen.label',
  'leaving@example.com': 'home.phases.returned.label',
  'paolo@example.com': 'moveOut.findings.title',
};

export function SampleAccounts({ accounts }) {
  const { t } = useText();
  const signIn = useSignIn();
  return (
    <>
      <SectionHeader title={t('auth.demoTitle')} />
      <ErrorBanner error={signIn.error} />
      <ListCard>
        {accounts.map(({ email, name, role }) => (
          <ListRow
            key={email}
            {...ROLE_LOOKS[role]}
            title={dotted([t(`auth.roles.${role}`), SITUATIONS[email] && t(SITUATIONS[email])])}
            subtitle={`${name} · ${email}`}
            disabled={signIn.isBusy}
            onPress={() => signIn.run({ email, code: DEMO_CODE })}
          />
        ))}
      </ListCard>
    </>
  );
}
