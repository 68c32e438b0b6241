const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const CLEAR_INTENT_DATA = `    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent.setData(null)
    }`;

/** Android redelivers the launch intent to a restored activity, which would import its file again. */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-intent-replay',
      src: mod.modResults.contents,
      newSrc: CLEAR_INTENT_DATA,
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });
