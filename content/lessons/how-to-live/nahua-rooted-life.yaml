takeaway: On one modern reading, Nahua thinkers held that everyone slips, so a worthwhile life depends less on being flawless than on being rooted in many supports.
keywords: [Aztec philosophy, Nahua, rootedness, slippery earth, Mexico, balance, mistakes, neltiliztli, good life]
steps:
  proverb:
    title: What do you say when a good person falls?
    icon: mountain
    text: Someone who has always lived well does something shameful. We might say, "So that is what she was really like." The Nahua of central Mexico, who include the Aztecs, had a different saying for this, recorded in the 1500s.
    reveal: '"**It is slippery, it is slick on the earth.**" They pointed first at the ground.'
  ridge:
    text: In speeches of advice written down after the Spanish conquest, parents tell their children that we travel along a mountain ridge, with a chasm on each side. Keep to the middle in food, dress and speech, they say. And do not expect lasting happiness, for here joy comes mixed with pain.
    figure:
      alt: Three small travellers hold hands on a narrow, wet path along a ridge, with steep drops on both sides.
      drawing:
        height: 176
        svg: |
          <rect w=320 h=176 fill=#C9D8E2/><path d="M0 96 L44 58 L86 100 L250 92 L286 52 L320 88 V176 H0Z" fill=#9FB2C2/><path d="M172 30 L150 80 L164 120 L140 176 H26 L108 88Z" fill=#5E7059/><path d="M172 30 L150 80 L164 120 L140 176 H300 L226 92Z" fill=#3E4D42/><path d="M171 30 L144 80 L152 120 L122 176 H166 L178 118 L158 80 L174 30Z" fill=#C9A877/><repeat n=16><path d="M{noise(i)*320} {noise(i+20)*120} l-4 12" stroke=white opacity=0.6 sw=1.2/></repeat><path d="M150 136 L166 102 L153 68" stroke=#8A5A38 sw=3 fill=none/><repeat n=3><g transform="translate({i == 1 ? 166 : 152 - i*3} {84 + i*39}) scale({0.65 + i*0.22}) rotate({i == 1 ? 22 : 0})"><path d="M-4 -12 V0 M4 -12 V0" stroke=#8A5A38 sw=4/><path d="M-7 -34 h14 l5 24 h-24Z" fill=#FBF3E0/><path d="M-11 -13 h22" stroke=#C8423B sw=3/><circle cy=-41 r=7 fill=#2B211A/></g></repeat>
  expect:
    tap: If even careful people slip, which plan for giving up a bad habit makes most sense?
    answer: Arrange now who will help when you lapse
    wrong:
      Resolve so firmly that you cannot ever lapse: That assumes firm ground, which is just what the proverb denies.
      Do not try, since you will lapse: The parents still teach careful walking. Slipping is likely, but not all falls are equal.
    hint: Take the slip for granted, and ask what happens next.
    why: On slippery ground the useful question is what will catch you.
  roots:
    text: Their answer was **neltiliztli**, a word for truth that is usually traced to "root". On one modern reading, you take root at four levels. These are your body, your character, your community and *teotl*, the sacred power in nature. The wind here never drops. Add some roots.
    figure:
      alt: A tree in a steady wind lies almost flat with no roots. With roots in body, character, community and the sacred, it stands nearly upright.
      drawing:
        height: 224
        sliders:
          rootCount: { label: Roots, min: 0, max: 4, step: 1, value: 1 }
        let: { names: [Body, Character, Community, The sacred], leans: [72, 42, 26, 14, 6] }
        svg: |
          <rect w=320 h=140 fill=#DCEAF0/><rect y=140 w=320 h=84 fill=#6B4D36/><repeat n=3><path d="M12 {40 + i*26} h{50 - i*6} q14 0 12 -10 q-4 -8 -11 -1" stroke=#6C8FA8 sw=2.5 fill=none/></repeat><repeat n=4><g if="i < rootCount"><path d="M160 140 Q{124 + i*24} 170 {70 + i*60} 174 T{38 + i*81} 196" stroke=#D9B98A sw=5 fill=none/><text x={38 + i*81} y=210 size=12 bold color=white>{names[i]}</text></g></repeat><g transform="translate(160 142) rotate({leans[rootCount]})"><path d="M-12 0 Q-5 -30 -6 -76 H6 Q5 -30 12 0Z" fill=#A57A4C/><circle cx=-24 cy=-84 r=24 fill=#4F8A4A/><circle cx=24 cy=-84 r=24 fill=#4F8A4A/><circle cy=-104 r=28 fill=#62A058/></g>
  what-roots-do:
    gap: Add all four roots. They leave the wind as it was, and change only the tree's ___.
    figure: roots
    answer: steadiness
    wrong: [size, luck, need for soil]
    hint: Compare the two ends of the slider.
    why: A rooted life has as much trouble as any other, and may not feel happier. It is a life that trouble does not easily overturn.
  four-levels:
    match: Match each modern habit to the level at which it roots you.
    answer:
      A daily walk and regular sleep: Body
      Learning to weigh your desires before acting: Character
      Cooking for the street's festival every year: Community
      Giving thanks for the rain and the harvest: The sacred in nature
    hint: Move outwards from your muscles to the whole world.
    why: The Nahua paired "face" and "heart" as their phrase for character, often read as judgement and desire. Education was meant to make the one wise and the other firm.
  others:
    icon: people-hugging
    text: Greek philosophers often pictured a sage so wise that he would never fall. The philosopher Sebastian Purcell argues that the Nahua put less faith in any one person. Good conduct was a team effort, kept up by routines, elders' advice and friends who step in.
  secure:
    sort: Three people are equally determined to keep studying. Order them by how well rooted the plan is.
    answer: [Relies on willpower, Has willpower and a fixed morning routine, 'Has willpower, a routine and a group that expects her']
    ends: [Least rooted, Most rooted]
    hint: On the day that determination fails, what is left?
    why: Needing support is no weakness on this view. Arranging it is what a sensible walker does.
  why-go-on:
    icon: hibiscus
    text: Why walk at all, if it is so hard? A father in one speech tells his daughter that we were given laughter, sleep, food, strength and love, so that we would not die of sadness. Poets added "flower and song", their name for poetry, as a way to touch something lasting.
  worthwhile:
    tap: Rosa is often tired and sad while nursing her father. She keeps her routines, has good friends and would not be anywhere else. How does her life look by the standard of rootedness?
    answer: It is going well, though it is hard to bear
    wrong:
      It is failing, because she is not happy: That measures a life by its pleasure, as Epicurus would.
      It is failing, because she leans on others: Leaning on others is part of being rooted.
    hint: Is the test how she feels, or what holds her up?
    why: A worthwhile life and a cheerful one can come apart. If you would not tell Rosa to leave, you may already agree with the Nahua.
