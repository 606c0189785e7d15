takeaway: Free indirect discourse gives a character's thoughts in the narrator's grammar, so that a reader can share a mistake and see through it at once.
keywords: [free indirect discourse, Jane Austen, Emma, narrator, voice, irony, thoughts, close third person, style]
steps:
  who-says:
    title: Who thinks that it is kind?
    icon: teacup-without-handle
    text: In Jane Austen's *Emma*, a rich young woman decides to take a poorer girl in hand. "She would notice her; she would improve her; she would detach her from her bad acquaintance". It would be "certainly a very kind undertaking". In the novel, none of this is in quotation marks.
    reveal: The grammar is the narrator's, but the smugness is **Emma's**.
  dial:
    text: A thought can be quoted directly, or reported indirectly. **Free indirect discourse** lies between. It keeps the report's third person and past tense, drops "she thought that", and keeps the character's own wording, questions and exclamations.
    figure:
      alt: 'Three versions of one thought. Direct: "What a fool I have been!" she thought. Free indirect: What a fool she had been! Indirect: She thought that she had been foolish. The middle one has the character''s tone with the narrator''s pronoun and tense.'
      drawing:
        height: 186
        sliders:
          mode: { label: Mode, stages: [Direct, Free indirect, Indirect] }
        let: { features: [Wording, Exclamation, Pronoun, Tense] }
        svg: |
          <rect x=4 y=4 w=312 h=44 rx=10 fill=surface/><g size=14 bold><text if="mode == 0" x=160 y=26><tspan color=pink>“What a fool I have been!”</tspan> <tspan color=teal>she thought.</tspan></text><text if="mode == 1" x=160 y=26><tspan color=pink>What a fool</tspan> <tspan color=teal>she had</tspan> <tspan color=pink>been!</tspan></text><text if="mode == 2" x=160 y=26 color=teal>She thought that she had been foolish.</text></g>
          <text x=146 y=66 bold color=pink>Character</text><text x=266 y=66 bold color=teal>Narrator</text><repeat n=4><text x=12 y={92 + i*26} anchor=start>{features[i]}</text><path d="M146 {92 + i*26} h120" color=line sw=6/><circle cx="{mode > (i < 2 ? 1 : 0) ? 266 : 146}" cy={92 + i*26} r=9 fill="{mode > (i < 2 ? 1 : 0) ? 'teal-mid' : 'pink-mid'}"/></repeat>
  what-moves:
    gap: Slide from direct to free indirect. The narrator takes over the ___, and the character keeps the rest.
    figure: { from: dial, alt: 'Three versions of one thought. Direct: "What a fool I have been!" she thought. Free indirect: What a fool she had been! Indirect: She thought that she had been foolish.' }
    answer: pronoun and tense
    wrong: [wording and tense, wording and exclamation, exclamation and pronoun]
    hint: Watch which markers cross at the first step.
    why: '"I have" becomes "she had", while "What a fool" and its exclamation mark survive. Two voices share one sentence.'
  distance:
    sort: Order these from the narrator's voice to the character's own.
    answer: [Tom was anxious about money., Tom wondered how he would pay the rent., 'How on earth was he to pay the rent?', '"How on earth am I to pay the rent?"']
    ends: [Narrator, Character]
    hint: How much of Tom's actual wording survives?
    why: A summary, an indirect report, free indirect discourse and a direct quotation. A novelist can glide along this scale within a paragraph.
  glide:
    icon: thought-balloon
    text: |-
      Here is the glide, after one of Emma's schemes collapses:

      "The hair was curled, and the maid sent away, and Emma sat down to think and be miserable. It was a wretched business indeed! Such an overthrow of everything she had been wishing for!"

      The first sentence watches her with a smile. The next two are inside her.
  convert:
    tap: 'Priya thinks, "I''ll show them all tomorrow!" Which is the free indirect version?'
    answer: She would show them all tomorrow!
    wrong:
      She resolved that she would prove herself the next day.: The reporting verb and tidied wording make this indirect.
      I'll show them all tomorrow!: Dropping the quotation marks is not enough. It is still her pronoun and tense.
      She showed them all the next day.: This reports an event, and vouches for it.
    hint: Shift the person and the tense, and change nothing else.
    why: Past-tense "would" sits beside "tomorrow", which is tomorrow only for Priya. That odd pairing is a fingerprint of the style.
  trap:
    text: With no "she thought" to warn you, a character's guess can pass for a fact. Emma is sure that the vicar, Mr Elton, loves her friend Harriet, and the narration often takes on her confidence. He does gush over a portrait of Harriet. But Emma painted it.
    figure:
      alt: Mr Elton admires a portrait. One arrow leads from it to Harriet, the sitter, marked Emma's reading. Another leads to Emma, the painter, marked the truth.
      drawing:
        height: 184
        svg: |
          <icon name=man-light x=32 y=86 size=44/><text x=34 y=120 bold>Mr Elton</text><arrow from=60,86 to=92,86 color=pink/><path d="M116 120 L106 168 M146 120 L156 168 M131 36 V50" stroke=brown-mid sw=4/><rect x=100 y=48 w=62 h=76 fill=#E3ECF0 stroke=yellow-mid sw=5/><path d="M112 121 q2 -26 19 -26 t19 26Z" fill=#E79BB4/><circle cx=131 cy=77 r=15 fill=#D9A441/><circle cx=131 cy=82 r=11 fill=#F0CDAE/>
          <arrow from=170,72 to=250,42 color=grey dashed/><text x=206 y=26 size=12 color=muted>Emma’s<br/>reading</text><icon name=woman-blonde-hair-light x=280 y=32/><text x=280 y=70><b>Harriet</b><br/>the sitter</text><arrow from=170,102 to=250,126 color=pink sw=3/><text x=204 y=134 size=12 bold color=pink>The truth</text><icon name=woman-artist-light x=280 y=122/><text x=280 y=160><b>Emma</b><br/>the painter</text>
  vouched:
    tap: '"Leo watched Ana cross the room. She had not even glanced at him. Obviously she was hiding her feelings. What a woman!" Which claim should a reader trust least?'
    answer: Ana is hiding her feelings
    wrong:
      Ana crosses the room: That is plain report, with no sign of Leo's voice.
      Leo admires Ana a great deal: The exclamation is his, so it is good evidence of how he feels.
    hint: Find the word with which someone is persuading himself.
    why: '"Obviously" is Leo talking. Free indirect discourse is reliable about what a character thinks, and promises nothing about whether it is so.'
  both:
    icon: bow-and-arrow
    text: Told wholly from outside, Emma might be unbearable. Told wholly by herself, she could hardly be judged. Austen's blend gives sympathy and irony together. So when the truth "darted through her, with the speed of an arrow", many first-time readers are caught out along with her.
  fingerprints:
    match: Each sentence is free indirect. Match it to the trace that the character has left.
    answer:
      Had she really locked the door?: A question to oneself
      That beastly dog was in the garden again.: A loaded word
      Tomorrow was Monday.: Time measured from the character's now
    hint: What would a neutral reporter never have written?
    why: A neutral narrator has no doubts, no grudge against the dog and no tomorrow. Each trace shows that someone else is present in the sentence.
