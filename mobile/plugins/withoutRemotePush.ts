import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins.js';

/** expo-notifications always claims Apple's push entitlement, though every notification of ours is local. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default withoutRemotePush;
