takeaway: A sonnet is a thought in two unequal parts, and finding the turn between them shows you what the poem is arguing.
keywords: [sonnet, volta, turn, octave, sestet, Emma Lazarus, Statue of Liberty, New Colossus, fourteen lines, Petrarch]
steps:
  not-like:
    title: A poem that starts with "Not"
    text: |-
      *Not like the brazen giant of Greek fame,*
      *With conquering limbs astride from land to land;*

      In 1883 Emma Lazarus was asked for a poem to raise money for the Statue of Liberty's pedestal. She began with a different statue, the ancient Colossus of Rhodes, built to celebrate a victory.
    figure:
      alt: A bronze giant with a spear straddles a harbour mouth. Beside him, the green Statue of Liberty lifts a torch.
      caption: The Colossus as legend pictured it. The real one did not straddle the harbour.
      drawing:
        height: 190
        svg: |
          <rect w=320 h=190 fill=#F5DDBA/><rect y=162 w=320 h=28 fill=#4F89A6/><g fill=#8F8878><rect x=20 y=150 w=40 h=24/><rect x=108 y=150 w=40 h=24/><path d="M216 142 h44 l5 22 h14 v10 h-82 v-10 h14Z"/></g>
          <path d="M78 94 L46 146 M90 94 L122 146" stroke=#A5672C sw=13/><path d="M68 50 h32 l-4 34 l8 22 h-40 l8 -22Z" fill=#A5672C/><path d="M70 55 L52 72 L68 86 M98 55 L116 66 L134 56" stroke=#A5672C sw=8 fill=none/><circle cx=84 cy=36 r=11 fill=#A5672C/><path d="M136 148 V22" stroke=#6B4423 sw=3/><path d="M131 24 l5 -16 l5 16Z" fill=#6B4423/><path d="M72 168 h24 l-5 6 h-14Z M84 150 l10 15 h-10Z" fill=white/>
          <circle cx=217 cy=18 r=16 fill=#FFC53D opacity=0.4/><path d="M226 70 h24 l7 72 h-38Z" fill=#4F9F8B/><path d="M229 74 L218 36" stroke=#4F9F8B sw=8/><path d="M211 28 h13" stroke=#3A7C6B sw=4/><path d="M217 26 q-9 -7 1 -19 q7 13 -1 19Z" fill=#E8921A/><circle cx=240 cy=59 r=9 fill=#4F9F8B/><repeat n=7><path d="M240 57 l{19*cosd(15 + i*25)} {-19*sind(15 + i*25)}" stroke=#4F9F8B/></repeat><path d="M252 78 l13 4 l-6 22 l-13 -4Z" fill=#3A7C6B/><path d="M246 74 Q236 96 225 104 M234 108 l-2 32 M244 108 l2 32" stroke=#3A7C6B sw=1.5 fill=none/>
  two-statues:
    match: Lazarus calls Liberty the "Mother of Exiles", whose hand "Glows world-wide welcome". Match each trait of the old Colossus to her answer to it.
    answer:
      A conquering warrior: A mother
      A monument for the winners: A light for exiles
      Legs planted across the way in: A hand that welcomes
    hint: Pair who it is, whom it is for and what its body does.
    why: The first eight lines build one contrast point by point. This statue is as mighty as the old one, with the opposite purpose.
  turn:
    text: |-
      For eight lines we look at the statue. Then comes line 9:

      *"Keep, ancient lands, your storied pomp!" cries she*
      *With silent lips. "Give me your tired, your poor,*
      *Your huddled masses yearning to breathe free,*

      What has changed?
    reveal: "**She speaks.** Description turns into a voice, and the voice gives orders."
  shape:
    text: The poem is a **sonnet**, fourteen lines with a turn, or **volta**. In the Italian kind, which Lazarus uses, the rhymes change there too. The English kind has three groups of four lines and a couplet, and often saves its sharpest turn for that last pair.
    figure:
      alt: Fourteen bars are coloured by rhyme. Lazarus's run ABBA ABBA, then a turn, then CDCDCD. An English sonnet runs ABAB CDCD EFEF, then a turn, then GG.
      drawing:
        height: 262
        sliders:
          kind: { label: Sonnet, stages: [Italian, English] }
        let:
          rhymes: [0, 1, 1, 0, 0, 1, 1, 0, 2, 3, 2, 3, 2, 3, 0, 1, 0, 1, 2, 3, 2, 3, 4, 5, 4, 5, 6, 6]
          letters: [A, B, C, D, E, F, G]
          hues: [blue, teal, orange, pink, purple, green, red]
          endings: [fame, land, stand, flame, name, hand, command, frame, she, poor, free, shore, me, door]
          turnIndex: 8 + kind*4
        svg: |
          <repeat n=14><g transform="translate(0 {12 + i*17 + (i >= turnIndex ? 18 : 0)})"><text x=24 y=0 anchor=end size=12 color=muted>{i+1}</text><rect x=34 y=-5 w=170 h=10 rx=5 fill={hues[rhymes[kind*14+i]]}-mid/><text x=220 y=0 bold color={hues[rhymes[kind*14+i]]}>{letters[rhymes[kind*14+i]]}</text><text if="kind == 0" x=238 y=0 anchor=start>{endings[i]}</text></g></repeat>
          <path d="M10 {12 + turnIndex*17} H92 M146 {12 + turnIndex*17} H310" dashed sw=1.5/><text x=119 y={12 + turnIndex*17} bold>volta</text>
  how-late:
    estimate: Switch to the English sonnet. What percentage of its lines come before the turn?
    figure: shape
    answer: 86
    unit: '%'
    tolerance: 0.03
    hint: Count the lines above the dashes, out of the whole poem.
    why: 12 of 14 is about 86%, against 57% in the Italian kind. Six lines leave room to develop an answer. Two leave room only for a punchline.
  which-form:
    tap: You want to list your dog's faults at length, then overturn them all in one quick stroke. Where should your sonnet turn?
    answer: After line 12
    wrong:
      After line 8: Six lines make a considered reply, not a quick stroke.
      After line 2: The list would be over before it had built up any pressure.
    hint: How much room does each part of your plan need?
    why: Shakespeare does this in Sonnet 130. It begins "My mistress' eyes are nothing like the sun", and turns only at line 13, with "And yet".
  signposts:
    icon: right-arrow-curving-left
    text: To find a volta, watch for "but", "yet" or "then", or for a change of speaker, time or mood. Then sum up each side in a few words. For Lazarus it might be "Here is a new kind of giant", and then "Here is what she asks for".
  find-turn:
    tap: These four lines come, in some order, from a new sonnet that begins by grieving for a felled tree. Which is its volta?
    answer: Yet now the morning sun can reach my bed
    wrong:
      They came with ropes and cut the cedar down: This sets up the loss.
      And all the birds have left our street for good: '"And" adds more of the same grief.'
      No shade is left to cool the yard at noon: This is one more item in the complaint.
    hint: Which line could not be added to a list of losses?
    why: '"Yet" swings the poem from what was lost to what has been gained. The fact is the same, seen from the other side.'
  answer-halves:
    match: Match the opening part of each imagined sonnet to the turn that answers it.
    answer:
      Everything beautiful decays: But this poem will preserve you
      I envy everyone richer than me: Then I remember that I have your love
      I have searched the world for peace: Yet it was waiting in my own garden
    hint: A turn changes direction while staying on the same subject.
    why: The first two are roughly Shakespeare's Sonnets 18 and 29. A sonnet is just long enough to hold a thought and a second thought.
  hear-the-turn:
    gap: A sonnet's lines end in gold, seen, been, hold, told, demesne, serene, bold, skies, ken, eyes, men, surmise, Darien. The rhymes suggest a turn at the start of line ___.
    text: Here "demesne" rhymes with "seen".
    answer: 9
    accept: [nine]
    hint: Find where the opening pair of sounds is dropped for good.
    why: Eight lines share two sounds, and "skies" brings in a new set. This is Keats's sonnet on reading Homer, and its ninth line begins "Then felt I".
