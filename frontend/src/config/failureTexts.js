// In the entry chunk for every language, because what failed may be the download of the other texts.
import da from '@tenant-housing/common/locales/da/failure.json';
import de from '@tenant-housing/common/locales/de/failure.json';
import en from '@tenant-housing/common/locales/en/failure.json';
import it from '@tenant-housing/common/locales/it/failure.json';
import pl from '@tenant-housing/common/locales/pl/failure.json';
import ro from '@tenant-housing/common/locales/ro/failure.json';

export const FAILURE_TEXTS = { da, de, en, it, pl, ro };
