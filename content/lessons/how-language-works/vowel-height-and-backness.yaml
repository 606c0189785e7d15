takeaway: Vowels are positions in a continuous space, set by how high and how far back the tongue is, and by whether the lips are rounded.
keywords: [vowel, vowel chart, tongue position, IPA, French u, diphthong, schwa, accent, pronunciation]
steps:
  doctor:
    title: Say “aah”
    text: A doctor who wants to see your throat asks for "aah", and never for "eee". Say both, and notice what moves. Why is one so much more useful?
    audio:
      - { label: "Heat, heart, hoot", alt: "The vowels ee, aah and oo.", say: "heat, heart, hoot", language: en-GB }
    reveal: For "eee", your tongue rises almost to the roof of your mouth. For "aah", it lies low, out of the way.
  tongue:
    text: In a vowel, the air flows freely, and the tongue only reshapes the space. Two things matter most, the **height** of its hump and its **backness**. Move it around. The symbols are from the International Phonetic Alphabet, in which [i] is "ee" and [u] is "oo".
    figure:
      alt: A cutaway head with an adjustable tongue. High and front gives i, high and back gives u, middle heights give e and o, and low gives a.
      caption: For u and o, the lips are also rounded.
      drawing:
        height: 220
        sliders:
          high: { label: Height, stages: [Low, Mid, High], value: 2 }
          back: { label: Backness, stages: [Front, Central, Back], value: 0 }
        let:
          symbols: [æ, a, ɑ, e, ə, o, i, ɨ, u]
          humpX: 142+back*21
          humpY: 134-high*21
        svg: |
          <g fill=brown-mid><path d="M100 4Q96 26 86 40L58 76Q58 84 80 86L74 106Q74 114 88 113Q94 112 95 102H106Q114 100 120 92Q150 70 190 82Q212 90 218 112Q226 112 224 96L236 92V220H290Q286 170 304 120Q318 60 296 4Z"/><path d="M88 128Q72 128 76 140Q86 150 82 164Q78 190 110 190L160 192Q178 196 180 220H214V180L110 148L97 146Q96 130 88 128Z"/></g>
          <path d="M95 101L96 119L105 102ZM98 147L100 130L108 149Z" fill=white stroke=grey sw=1/>
          <path d="M112 152C104 136 {humpX-30} {humpY} {humpX} {humpY}C{humpX+26} {humpY} {206+back*9} 140 214 186Q150 184 112 152Z" fill=pink-mid/><circle cx={humpX} cy={humpY} r=5 fill=blue/>
          <text x=34 y=122 size=28 bold color=blue>[{symbols[high*3+back]}]</text>
  dropping:
    sort: Say these words with a hand under your chin. Order their vowels by tongue height.
    answer: [beat, bit, bet, bat]
    ends: [Highest, Lowest]
    hint: Your jaw drops as your tongue does.
    why: All four are front vowels, and in most accents each is a little lower than the last.
  map:
    text: Plot the position of the hump, and you get a map of all possible vowels. Spanish, Swahili and Hawaiian each use five, spread well apart so that they are hard to confuse. The relaxed vowel in the middle is **schwa**, heard at the start of *about*.
    figure:
      alt: The vowel chart, a four-sided shape. The vowel i is high front, e mid front, a low central, o mid back and u high back. Schwa is in the centre.
      drawing:
        height: 190
        let: { xs: [66, 106, 204, 268, 272, 184], ys: [42, 100, 164, 100, 42, 102], symbols: [i, e, a, o, u, ə] }
        svg: |
          <path d="M56 36H278V170H136Z" color=blue/><path d="M96 103H278M167 36L207 170" color=blue sw=0.7/>
          <g color=muted><text x=70 y=13>Front</text><text x=272 y=13>Back</text><text x=24 y=42>High</text><text x=24 y=166>Low</text></g>
          <repeat n=6><circle cx={xs[i]} cy={ys[i]} r=16 fill="{i == 5 ? 'grey-mid' : 'orange-mid'}"/><text x={xs[i]} y={ys[i]} size=19 bold color=black>{symbols[i]}</text></repeat>
  only-three:
    tap: Classical Arabic and Inuktitut each have only three vowel positions. If vowels tend to spread apart, which three would you predict?
    figure: map
    answer: i, a, u
    wrong:
      i, e, a: These crowd the front, and leave the whole back of the mouth unused.
      e, ə, o: These are all at one height, so they would be easy to confuse.
      a, o, u: These leave the high front corner empty.
    hint: Make the largest triangle that you can.
    why: The three corners are as distinct as vowels can be. Unrelated languages on different continents have settled on this set.
  glide:
    gap: A **diphthong** is a vowel that moves. Say *my* very slowly. Your tongue starts low and travels towards ___.
    figure: tongue
    answer: high front
    wrong: [high back, low back]
    hint: Hold the very end of the word. Which vowel are you near?
    why: It glides from about [a] towards [i]. The vowel in *now* starts in a similar place, but heads for [u].
  lips:
    title: The third control
    text: Your lips can be spread or **rounded**. English rounds only vowels towards the back, so the two settings feel tied together. But they are independent. French, German, Turkish and Mandarin all have a **front rounded** high vowel, written [y].
    audio:
      - { label: "French vie, vue, vous", alt: "Life, view and you, with the vowels i, y and u.", say: "vie, vue, vous", language: fr-FR }
  french-u:
    tap: The French vowel in *tu* is high, front and rounded. Which instruction will produce it?
    answer: Say "ee", freeze your tongue and round your lips
    wrong:
      Say "oo", freeze your tongue and smile: That gives a back unrounded vowel, the opposite on both counts.
      Say "aah" and round your lips: The tongue would be far too low.
      Say "ee" and then "oo" very quickly: That is the English word *you*, with two positions one after the other.
    hint: Borrow the tongue from one vowel, and the lips from another.
    why: '"Ee" is already high and front. Only the lips need to change.'
  turkish:
    estimate: Every Turkish vowel is high or not, front or back, and rounded or not. All the combinations are used. How many vowels is that?
    answer: 8
    unit: vowels
    tolerance: 0
    hint: Each two-way choice doubles the total.
    why: 2 × 2 × 2 = 8, written i, ü, ı, u, e, ö, a and o.
