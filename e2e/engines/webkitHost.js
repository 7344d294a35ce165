// The window that WebKitWebDriver drives. Run by gjs, with `{ folder, isPrivate, features }` as JSON.
import Gtk from 'gi://Gtk?version=3.0';
import WebKit from 'gi://WebKit2?version=4.1';
import { programArgs } from 'system';

const { folder, isPrivate, features } = JSON.parse(programArgs[0]);

Gtk.init(null);

const data = isPrivate
  ? WebKit.WebsiteDataManager.new_ephemeral()
  : new WebKit.WebsiteDataManager({ baseDataDirectory: folder, baseCacheDirectory: folder });
const context = WebKit.WebContext.new_with_website_data_manager(data);
context.set_preferred_languages(['en-GB']);
context.set_automation_allowed(true);

const settings = new WebKit.Settings({ enableMediaStream: true, enableMockCaptureDevices: true });
const known = WebKit.Settings.get_all_features();
for (let index = 0; index < known.get_length(); index++) {
  const feature = known.get(index);
  const name = feature.get_identifier();
  if (name in features) settings.set_feature_enabled(feature, features[name]);
}

const view = new WebKit.WebView({ webContext: context, settings, isControlledByAutomation: true });
view.connect('close', () => Gtk.main_quit());
view.connect('permission-request', (_, request) => {
  request.allow();
  return true;
});

context.connect('automation-started', (_, session) => {
  const application = new WebKit.ApplicationInfo();
  application.set_name('webkit');
  session.set_application_info(application);
  session.connect('create-web-view', () => view);
});

new Gtk.Window({ defaultWidth: 390, defaultHeight: 844, child: view }).show_all();
Gtk.main();
