/** The wording of attaching, playing and timing media. */
export const media = {
  play: 'Play',
  pause: 'Pause',
  kinds: { audio: 'Audio', video: 'Video' },
  attach: 'Attach audio or video',
  missing: 'Media not found, relink',
  missingWhy:
    'Media stays on the device where it was added. Choose the file again to play it here.',
  relink: 'Relink',
  copying: 'Copying the file',
  percent: '{{percent}}%',
  field: {
    label: 'Audio or video',
    hint: 'For Training Mode. Up to 500 MB, kept on this device.',
    details: '{{kind}} · {{megabytes, number}} MB',
    replace: 'Replace media',
    remove: 'Remove media',
  },
  problems: {
    tooLarge: 'This file is over 500 MB. Choose a smaller one.',
    noSpace:
      "There isn't enough free space for this file. Free some and try again.",
    unplayable:
      "This file is damaged, or of a kind that can't be played here. Try an MP3, M4A or MP4.",
    silent: 'This video has no sound. Choose one that does.',
    unreadable:
      "Couldn't read this file. If it's in the cloud, download it first.",
  },
  failures: {
    pastEnd: 'This phrase starts after the media ends. Check its timing.',
    failed: "Couldn't play this. Try again, or replace the text's media.",
  },
  phrase: {
    play: 'Play phrase',
    stop: 'Stop phrase',
    span: '{{start}} – {{end}}',
  },
  timing: {
    count: 'Phrase {{phrase, number}} of {{total, number}}',
    help: 'Play, then tap as each phrase ends.',
    ends: 'Phrase ends here',
    starts: 'Starts here',
    startsAt: 'Starts at {{time}}',
    redo: 'Redo previous',
    back: 'Back 5 seconds',
    forward: 'Forward 5 seconds',
    finished: 'That was the last phrase',
    finishedHelp: 'Tap Done, then save the text to keep the timings.',
    ended: 'The media has ended.',
    noMedia: 'Attach a recording of this text, then tap along to time it.',
  },
};
