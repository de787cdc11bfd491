import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins.js';

const KEY = 'AsyncStorage_db_size_in_MB';

/** On Android, AsyncStorage otherwise stops at 6 MB, which a few years of training would fill. */
const withStorageSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== KEY);
    gradle.modResults = [...others, { type: 'property', key: KEY, value: String(megabytes) }];
    return gradle;
  });

export default withStorageSize;
