import { DEMO_CODE } from '@tenant-housing/common/rules/limits';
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
            title={t(`auth.roles.${role}`)}
            subtitle={`${name} · ${email}`}
            disabled={signIn.isBusy}
            onPress={() => signIn.run({ email, code: DEMO_CODE })}
          />
        ))}
      </ListCard>
    </>
  );
}
