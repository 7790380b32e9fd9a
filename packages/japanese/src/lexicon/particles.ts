/** The fixed list of particles, which are left out of the comprehension figure when written in kana. */

export const particles: ReadonlySet<string> = new Set(
  [
    // Case and topic
    'は が を に へ と で の も や から まで より にて をば',
    'には にも では でも とは とも へと からは までに よりも',
    // Focus and listing
    'か こそ さえ すら しか だけ ばかり ばっかり ばっか のみ くらい ぐらい など なんか なんて なぞ なんぞ',
    'とか やら だの ずつ って たって だって ったら ってば',
    // Joining clauses
    'て ても ば し たり たら ので んで のに けど けども けれど けれども ながら つつ',
    // Ending a sentence
    'ね ねえ ねぇ ねー よ よね な なあ なぁ なー わ わよ ぞ ぜ さ ん かい だい かな かなあ かね かしら っけ のか よな かよ ねん',
  ].flatMap(line => line.split(' ')),
);
