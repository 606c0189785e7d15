takeaway: To read an unreliable narrator, separate what was observed from what was inferred, and ask what the teller needs you to believe.
keywords: [unreliable narrator, Dom Casmurro, Machado de Assis, Capitu, Brazil, jealousy, bias, evidence, first person]
steps:
  verdict:
    title: Did she or didn't she?
    icon: eyes
    text: In Machado de Assis's *Dom Casmurro*, of 1899, an ageing Rio lawyer named Bento tells how his wife, Capitu, betrayed him with his best friend. For sixty years most critics took his word. Then the scholar Helen Caldwell pressed a simple point. What was it?
    reveal: We have heard **only the prosecution**.
  exhibits:
    text: A narrator is **unreliable** when the book gives you reasons to doubt his account. Bento's case rests mainly on three moments involving the friend, Escobar. Turn his jealousy down, and see what is left of each.
    figure:
      alt: A small cat casts a shadow that grows into a beast as jealousy rises. Without jealousy, Capitu gazes at Escobar's corpse, her son resembles him, and Escobar once called while Bento was out. With it, these become a lover's grief, proof of fatherhood and a secret meeting.
      drawing:
        height: 226
        sliders:
          jealousy: { label: Jealousy, min: 0, max: 10, step: 1, value: 10 }
        let:
          facts: [She gazes at Escobar’s body and sheds a few tears., 'The boy, a keen mimic, seems like Escobar.', Escobar once called while Bento was out.]
          claims: [She mourns him like a widow., The boy is Escobar’s son., They were meeting in secret.]
        svg: |
          <rect w=320 h=120 rx=8 fill=#F0D9A6/><icon name=candle x=30 y=98 size=34/><icon name=cat x=96 y=98 size=36/>
          <g transform="translate(220 116) scale({0.3 + jealousy*0.075})" fill=#4A3B30><path d="M-44 0 L-40 -48 L-62 -56 L-72 -72 L-60 -84 L-60 -104 L-46 -90 L-34 -102 L-28 -78 Q10 -{80 + jealousy*3} 44 -66 Q66 -72 62 -102 Q82 -66 50 -52 L52 0 H38 L28 -38 H-20 L-30 0Z"/><path if="jealousy > 5" d="M-74 -70 l10 -2 l2 6 l5 -5 l3 7 l5 -3 l-12 12Z M-58 -80 l9 -3 l-3 6Z" fill=#F0D9A6/></g>
          <repeat n=3><box x=160 y={142 + i*33} w=318 h=29 size=12 color="{jealousy > 5 ? 'red' : 'teal'}">{jealousy > 5 ? claims[i] : facts[i]}</box></repeat>
  what-remains:
    tap: Turn Bento's jealousy down to zero. What does the remaining evidence establish about Capitu?
    figure: exhibits
    answer: Neither guilt nor innocence
    wrong:
      That she was certainly faithful: A weak case against her is not a proof in her favour.
      That she was guilty, since three clues agree: All three were chosen and described by a man who had already decided.
    hint: Could each plain fact occur with an affair? Could it occur without one?
    why: People weep at a friend's funeral either way. The novel withholds any outside view, so the thing that it really documents is his jealousy.
  ladder:
    sort: Order these sentences from an imagined narrator by how far they go beyond what he could observe.
    answer: [She came home at ten., She came home looking flustered., She came home ashamed of where she had been., She had been deceiving me since the day we met.]
    ends: [Observed, Inferred]
    hint: What could a camera have recorded?
    why: A time, an impression, a piece of mind-reading and a whole history. An unreliable narrator climbs this ladder without changing his tone.
  leaks:
    icon: magnifying-glass-tilted-left
    text: The author has to warn you through the narrator's own mouth. Bento admits that his memory is poor. As a boy he was frantic because a passing horseman looked at Capitu. And he mentions that she happens to resemble the portrait of a woman who is no relation to her.
  undermine:
    match: Match each of Bento's admissions to the claim of his that it weakens.
    answer:
      Unrelated people can look alike: The boy's face proves who his father is
      My memory is poor: These were her exact words, decades ago
      I raged over a passing horseman: Only strong evidence made me suspicious
    hint: Which claim needs the opposite of each admission to be true?
    why: Bento does not notice the connections, but Machado put them there. Author and reader communicate behind the narrator's back.
  othello:
    icon: performing-arts
    text: One night Bento sees *Othello*, in which a jealous husband kills his innocent wife over a handkerchief. It could hardly be a plainer warning. What lesson does he draw?
    reveal: If an innocent wife got that, **how much more must guilty Capitu deserve?**
  unfalsifiable:
    gap: A narrator takes his wife's tears as guilt, and her calm as cunning. Since any behaviour would convince him, his certainty is evidence about ___.
    answer: his own mind
    wrong: [her conduct, her acting skill, their friends]
    hint: Would he have reached another verdict if she had behaved differently?
    why: A gauge that always gives the same reading tells you only about the gauge.
  house:
    text: Why write at all? Bento sent Capitu away to Europe, where she died. Now he lives alone in an exact replica of his childhood home, which has failed to bring the past back. The book is a second replica. If she was innocent, he wrecked three lives for nothing.
  kinds:
    match: Narrators can fail in different ways. Match each to the failure.
    answer:
      A thief says that he never entered the house, but he did: Misreporting the facts
      A child says that Dad sleeps a lot after his special drink: Not understanding the facts
      A tyrant accurately recalls his massacres with pride: Misjudging right and wrong
    hint: For each, ask whether the fault lies in honesty, knowledge or values.
    why: Only the first is lying. Bento may never tell a deliberate lie and still be wrong about everything that matters.
