takeaway: Most Chinese characters are not pictures, but pair one part that hints at the meaning with another that hints at the sound.
keywords: [Chinese characters, hanzi, Mandarin, radical, phonetic, pictogram, kanji, read Chinese]
steps:
  mother:
    title: Why is there a horse in “mum”?
    text: The Chinese character for "mum" is made of "woman" and "horse". No insult is intended. Listen to the two words, and see whether you can explain it.
    figure:
      alt: The character for woman, nǚ, plus the character for horse, mǎ, makes the character for mum, mā.
      drawing:
        height: 120
        svg: |
          <rect x=12 y=8 w=76 h=76 rx=10 fill=teal-soft/><rect x=122 y=8 w=76 h=76 rx=10 fill=orange-soft/><rect x=232 y=8 w=37 h=76 fill=teal-soft/><rect x=269 y=8 w=39 h=76 fill=orange-soft/>
          <g size=54><text x=50 y=46>女</text><text x=160 y=46>马</text><text x=270 y=46>妈</text></g><text x=105 y=46 size=22>+</text><text x=215 y=46 size=22>=</text>
          <g bold><text x=50 y=104>woman</text><text x=160 y=104>horse</text><text x=270 y=104>mum</text></g>
    audio:
      - { label: Horse, alt: "mǎ, with a low, dipping tone", say: 马, language: zh-CN }
      - { label: Mum, alt: "mā, with a high, level tone", say: 妈, language: zh-CN }
    reveal: The horse is there for its **sound**. The character says "the word to do with women that sounds like *ma*".
  few-pictures:
    text: A few characters did begin as pictures, such as 山 "mountain", 木 "tree" and 日 "sun". But over 80% work like a crossword clue. One part, often called the **radical**, gives the topic. The other, the **phonetic**, suggests the pronunciation.
  ocean:
    tap: 羊 is *yáng*, "sheep", and 氵 is the water radical. What is 洋 most likely to be?
    answer: "*yáng*, ocean"
    wrong:
      "*yáng*, wool": The sheep gives only the sound. The topic is water.
      "*shuǐ*, lamb": That takes the sound from the radical and the meaning from the phonetic.
      "*xǐ*, to wash sheep": That reads both parts as pictures, which is seldom how characters work.
    hint: One part gives the topic, and the other gives only the sound.
    why: It is the watery word that sounds like "sheep".
  family:
    text: The character 青 is pronounced *qīng*, roughly "ching". Keep it on the right, and change the radical on the left. The meaning jumps from topic to topic, while the syllable stays the same apart from its tone.
    figure:
      alt: The phonetic qīng takes four radicals. With 氵 water it means clear, with 日 sun it means sunny, with 忄 heart it means feeling and with 讠 speech it means to ask.
      drawing:
        height: 140
        sliders:
          radical: { label: Radical, stages: [Water, Sun, Heart, Speech], value: 0 }
        let:
          parts: [氵, 日, 忄, 讠]
          wholes: [清, 晴, 情, 请]
          icons: [droplet, sun, red-heart, speech-balloon]
          sounds: [qīng, qíng, qíng, qǐng]
          senses: [clear, sunny, feeling, to ask]
        svg: |
          <rect x=12 y=8 w=76 h=76 rx=10 fill=teal-soft/><rect x=122 y=8 w=76 h=76 rx=10 fill=orange-soft/><rect x=232 y=8 w=30 h=76 fill=teal-soft/><rect x=262 y=8 w=46 h=76 fill=orange-soft/>
          <text x=105 y=46 size=22>+</text><text x=215 y=46 size=22>=</text><text x=160 y=104 bold color=orange>qīng</text>
          <g size=54><text x=160 y=46>青</text><text x=50 y=46>{parts[radical]}</text><text x=270 y=46>{wholes[radical]}</text></g>
          <icon name={icons[radical]} x=50 y=112 size=36/><text x=270 y=104 bold color=orange>{sounds[radical]}</text><text x=270 y=124 bold color=teal>{senses[radical]}</text>
  guess-meanings:
    match: You have never met these four characters. Use their left-hand parts to match them to their meanings.
    figure: family
    answer: { 湖: lake, 怕: to fear, 语: language, 晒: to dry in the sun }
    hint: Find each radical with the slider, and think of its topic.
    why: They carry the radicals for water, heart, speech and sun. A radical narrows the meaning down without giving it exactly.
  ant:
    gap: 虫 is the radical for insects, and 马 is pronounced *mǎ*. The Chinese for "ant" is *mǎyǐ*, and its first character is ___.
    answer: 蚂
    wrong: [妈, 蜻, 吗]
    hint: You need the right topic and the right sound in one character.
    why: It joins "insect" to the sound *ma*. The other insect character has the phonetic *qīng*, and begins the word for a dragonfly.
  drift:
    title: Clues from long ago
    text: Many of these pairings were made two thousand or more years ago, and speech has changed since. Some phonetics are still exact, some only rhyme, and some no longer help. So readers do memorise each character, about 3,000 for a newspaper, but as a pair of familiar parts.
  reliability:
    sort: Order these characters by how well the phonetic still predicts their sound.
    answer: ["湖 hú, from 胡 hú", "妈 mā, from 马 mǎ", "睛 jīng, from 青 qīng", "猜 cāi, from 青 qīng"]
    ends: [Best clue, Worst clue]
    hint: Compare the letters first, and then the tone marks.
    why: The first is exact, and the second differs only in tone. The third changes its consonant but rhymes. The last gives a modern reader no help.
  economy:
    estimate: Suppose you know 3,000 characters, and 80% of them have a phonetic. If each phonetic appears in 4 of those on average, how many different phonetics are there?
    answer: 600
    unit: phonetics
    tolerance: 0.02
    hint: Find how many characters have one, and share them into families.
    why: 2,400 characters in families of four need only 600 phonetics. The more characters you know, the easier the next one becomes.
