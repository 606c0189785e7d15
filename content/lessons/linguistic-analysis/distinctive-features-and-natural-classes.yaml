takeaway: Speech sounds are bundles of features, and sound patterns target natural classes, the sets picked out by a few shared feature values.
keywords: [distinctive features, natural class, phonology, voicing, sonorant, obstruent, final devoicing, rule notation]
steps:
  bach:
    title: A sound that English does not have
    text: English says its possessive ending as [s] after *p*, *t*, *k* and *f*, but as [z] after *b*, *d*, *g* and *v*. Now say "Bach's", with the German fricative [x]. You were never taught that case. Which ending comes out?
    reveal: It is [s]. So you cannot have memorised a list of sounds. You know a rule about a **property**, voicelessness.
  features:
    text: Phonologists treat each sound as a bundle of two-valued **features**. It is [+voice] if the vocal folds vibrate. It is [+continuant] if air keeps flowing through the mouth. It is [+sonorant] if air escapes freely enough for no pressure to build, as in nasals. Each value that you set narrows the set.
    figure:
      alt: Twelve consonants. The voiceless stops are p t k, the voiced stops b d g, the voiceless fricatives f s, the voiced fricatives v z, and the nasals m n. Sliders highlight those with chosen feature values.
      drawing:
        height: 148
        sliders:
          voice: { label: voice, stages: [−, either, +], value: 0 }
          continuant: { label: continuant, stages: [−, either, +], value: 1 }
          sonorant: { label: sonorant, stages: [−, either, +], value: 1 }
        let:
          sounds: [p, t, k, b, d, g, f, s, v, z, m, n]
          columns: [0, 0, 0, 1, 1, 1, 2, 2, 3, 3, 4, 4]
          rows: [0, 1, 2, 0, 1, 2, 0, 1, 0, 1, 0, 1]
          voices: [0, 2, 0, 2, 2]
          continuants: [0, 0, 2, 2, 0]
          sonorants: [0, 0, 0, 0, 2]
        svg: |
          <repeat n=12><box x={40+columns[i]*60} y={27+rows[i]*47} w=50 h=40 size=20 bold color="{abs(voice-voices[columns[i]]) < 2 and abs(continuant-continuants[columns[i]]) < 2 and abs(sonorant-sonorants[columns[i]]) < 2 ? 'orange' : 'grey'}">{sounds[i]}</box></repeat>
  pick-out:
    match: In this twelve-consonant language, match each description to the sounds that it picks out.
    figure: features
    answer:
      "[−voice, −continuant]": p t k
      "[+voice, +continuant]": v z
      "[+voice, −continuant]": b d g m n
      "[+voice, −sonorant]": b d g v z
    hint: Nasals block the mouth completely, although air leaves through the nose.
    why: Each set holds all and only the sounds with those values. Such a set is a **natural class**.
  unnatural:
    tap: Which of these sets is **not** a natural class in this language?
    figure: features
    answer: p t k v z
    wrong:
      p t k f s: These are exactly the sounds that are [−voice].
      f s v z: These are exactly the sounds that are [+continuant].
      p t k b d g: These are exactly the sounds that are [−continuant, −sonorant].
    hint: Find what the members share, and see whether anything else shares it too.
    why: Its members share only [−sonorant], which would also bring in b, d, g, f and s. Rules that target such ragbag sets are predicted to be rare.
  german:
    title: One rule instead of five
    text: German *Räder*, "wheels", has [d], but *Rad*, "wheel", ends in [t]. Likewise *b*, *g*, *v* and *z* become *p*, *k*, *f* and *s* at the end of a word, while nasals stay voiced. With features, the five changes are a single rule that alters one value.
    formula: '[-\text{son}] \to [-\text{voice}] \;/\; \underline{\quad}\,\#'
    symbols: { son: sonorant, /: in the context of, _: the position of the sound, "#": a word boundary }
    spoken: A non-sonorant becomes voiceless before a word boundary
    audio:
      - { label: "Räder, Rad", alt: "RAY-der, RAHT", say: "Räder, Rad", language: de-DE }
  accent:
    tap: A speaker carries over into English a rule that devoices non-sonorants at the end of a word. Which pair will she pronounce alike?
    answer: bag and back
    wrong:
      goat and coat: These differ at the start, where the rule does not apply.
      ban and bat: The final *n* is a sonorant, so it is untouched.
      rise and write: The final *z* would become *s*. Devoicing leaves it a fricative.
    hint: Change one feature of the last sound, and nothing else.
    why: The final *g* loses its voicing, and keeps its place and manner, so it becomes *k*.
  spanish:
    gap: Between vowels, Spanish *b*, *d* and *g* are pronounced without ever fully closing the mouth, and stay voiced. The rule makes them ___.
    audio:
      - { label: "lobo, lado, lago", alt: "Wolf, side and lake, each with a soft middle consonant.", say: "lobo, lado, lago", language: es-ES }
    answer: "[+continuant]"
    wrong: ["[−voice]", "[+nasal]", "[−sonorant]"]
    hint: Which feature concerns the flow of air through the mouth?
    why: Vowels have that value, and the consonant takes it from its neighbours. Features show why the change happens in just that setting.
  economy:
    text: Features also explain why inventories are so tidy. Languages tend to reuse each contrast across the board, so that one with *p*, *t*, *k*, *b* and *d* usually has *g* too. Whether features are innate, or are learnt from speech, remains an open question.
  how-many:
    estimate: What is the smallest number of two-valued features that could give each of 40 phonemes a different description?
    answer: 6
    unit: features
    tolerance: 0
    hint: Each new feature at most doubles the number of descriptions.
    why: Five give only 2⁵ = 32 combinations, and six give 64. Real analyses need more, since many combinations are unused or cannot be pronounced.
