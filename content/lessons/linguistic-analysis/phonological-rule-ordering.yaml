takeaway: One stored form and a few ordered rules can derive all of a morpheme's pronunciations, because one rule can create or destroy the conditions for another.
keywords: [phonological rule, rule ordering, plural, underlying form, allomorph, bleeding, feeding, opacity, derivation]
steps:
  three-plurals:
    title: One ending, three sounds
    text: Say *cats*, *dogs* and *horses*, and listen to their endings. They are [s], [z] and [ɪz]. Do English speakers have to remember which noun takes which?
    audio:
      - { label: "Cats, dogs, horses", alt: "The endings are s, z and iz.", say: "cats, dogs, horses", language: en-GB }
    reveal: No. The noun's last sound decides. We can store one **underlying form**, /z/, and let rules do the rest.
  rules:
    text: We choose /z/ because it appears where either sound is pronounceable, as in *peas* beside *peace*. Two rules adjust it. **Insertion** puts a vowel between two sibilants, the hissing sounds such as *s*, *z*, *sh* and *ch*. **Devoicing** turns the ending into [s] straight after a voiceless sound.
    formula:
      - '\varnothing &\to \text{vowel} \;/\; [\text{sib}]\,\underline{\quad}\,[\text{sib}]'
      - '\text{z} &\to \text{s} \;/\; [-\text{voice}]\,\underline{\quad}'
    symbols: { ∅: nothing, sib: a sibilant, _: where the change happens }
    spoken: Insert a vowel between two sibilants. Change z to s after a voiceless sound
  new-nouns:
    match: Match each invented English noun to the sound of its plural ending.
    answer: { blick: "[s]", glom: "[z]", tratch: "[ɪz]" }
    hint: Is the last sound a sibilant? If not, is it voiceless?
    why: The voiceless *k* triggers devoicing, and the sibilant *ch* triggers insertion. After *m*, neither rule applies.
  derivation:
    text: The last sound of *horse* or *bus* is both sibilant and voiceless, so both rules could apply. In a **derivation**, each rule acts on the output of the one before. Try each word with the rules in both orders.
    figure:
      alt: A form passes through two rules in turn. Sliders choose the word cat, dog or bus, and whether insertion or devoicing comes first. Both orders give cats with an s sound and dogs with a z sound. Both add a vowel to bus, followed by z if insertion is first and by s if devoicing is first.
      drawing:
        height: 216
        sliders:
          word: { label: Noun, stages: [cat, dog, bus], value: 0 }
          order: { label: First rule, stages: [Insertion, Devoicing], value: 0 }
        let:
          inputs: [kæt-z, dɒg-z, bʌs-z]
          rules: [Insertion, Devoicing]
          middles: [kætz, kæts, dɒgz, dɒgz, bʌsɪz, bʌss]
          outputs: [kæts, kæts, dɒgz, dɒgz, bʌsɪz, bʌsɪs]
          firstApplies: [0, 1, 0, 0, 1, 1]
          secondApplies: [1, 0, 0, 0, 0, 1]
          k: word*2+order
        svg: |
          <path d="M130 32V94M130 120V170" color=muted/><arrow from=130,168 to=130,186 color=muted/>
          <g size=19 bold><text x=130 y=16>/{inputs[word]}/</text><text x=130 y=107>{middles[k]}</text><text x=130 y=200>[{outputs[k]}]</text></g>
          <box x=130 y=62 w=130 h=34 bold color="{firstApplies[k] == 1 ? 'orange' : 'grey'}">{rules[order]}</box><box x=130 y=150 w=130 h=34 bold color="{secondApplies[k] == 1 ? 'orange' : 'grey'}">{rules[1-order]}</box>
          <g anchor=start color=muted><text x=208 y=16>stored</text><text x=208 y=62>{firstApplies[k] == 1 ? 'applies' : 'no effect'}</text><text x=208 y=150>{secondApplies[k] == 1 ? 'applies' : 'no effect'}</text><text x=208 y=200>predicted</text></g>
  crucial:
    tap: Which fact about English shows that insertion must come before devoicing?
    figure: derivation
    answer: "*Buses* ends in a voiced sound"
    wrong:
      "*Cats* ends in a voiceless sound": Both orders predict that.
      "*Buses* has two syllables": Both orders insert the vowel.
      "*Dogs* has no inserted vowel": Neither rule touches that word, in either order.
    hint: Find the one detail on which the two orders disagree.
    why: Devoicing first would give [bʌsɪs]. If the vowel goes in first, the ending is no longer next to a voiceless sound, and stays [z].
  feeding:
    text: When one rule destroys the conditions for a later one, it **bleeds** it, as insertion bleeds devoicing. When it creates them, it **feeds** it. You discover the order in any language by finding a word on which both rules have a claim.
  toy:
    gap: A language has two rules, in this order. First, a final *e* becomes *i*. Second, *t* becomes *s* before *i*. The stored form /mate/ is pronounced ___.
    answer: masi
    wrong: [mati, mase, mate]
    hint: Give the second rule the output of the first.
    why: The first rule gives *mati*, which feeds the second. In the opposite order, the result would stay as *mati*.
  writer:
    title: A cause that disappears
    text: In Canadian English, the vowel of *ride* is raised before a voiceless consonant, so *write* has [ʌɪ]. Another rule turns both *t* and *d* between vowels into a quick voiced tap, [ɾ]. *Writer* and *rider* end up with the same consonant, yet with different vowels.
    figure:
      alt: Write is rʌɪt and ride is raɪd. Writer is rʌɪɾər and rider is raɪɾər.
      table: |
        _ | Stored | Alone | With -er
        write | /raɪt/ | rʌɪt | rʌɪɾər @orange
        ride | /raɪd/ | raɪd | raɪɾər
  derive-writer:
    sort: Raising changes [aɪ] to [ʌɪ] before a voiceless sound. Tapping changes *t* to a voiced [ɾ] between vowels. Order the derivation of Canadian *writer*.
    answer: [raɪtər, rʌɪtər, rʌɪɾər]
    ends: [Stored, Spoken]
    hint: One rule needs something that the other removes.
    why: Raising must apply while the *t* is still voiceless. Tapping then hides the reason for it, and so the interaction is called **opaque**.
  other-dialect:
    tap: Imagine a dialect in which *t* and *d* become a voiced tap **before** the rule that raises vowels ahead of voiceless sounds. What happens to *writer* and *rider*?
    answer: They sound the same, with no raising in either
    wrong:
      They sound the same, with raising in both: After tapping, neither has a voiceless sound to trigger raising.
      They differ only in their vowels: That is the result of raising first.
      They differ only in their consonants: Tapping gives both the same consonant.
    hint: What do the two words look like when the second rule sees them?
    why: Tapping now bleeds raising. In principle, two dialects could have the same stored forms and the same rules, and differ only in their order.
  orders:
    estimate: A grammar has four rules. Your data show only that rule A comes somewhere before rule B. How many complete orderings are still possible?
    answer: 12
    unit: orderings
    tolerance: 0
    hint: Count all the orderings, and use symmetry.
    why: There are 4! = 24, and A precedes B in exactly half. Rules that never interact cannot be ordered by any evidence.
