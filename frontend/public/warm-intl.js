// A browser's first use of Intl lists all its locales, once for every thread. Here that costs the first screen nothing.
Intl.DateTimeFormat.supportedLocalesOf('en');
close();
