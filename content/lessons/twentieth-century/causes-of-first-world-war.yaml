takeaway: Alliances and war plans made a Balkan crisis easy to spread, but it became a world war because leaders in several capitals chose to risk one.
keywords: [First World War, WW1, "1914", Sarajevo, Franz Ferdinand, alliances, July Crisis, Schlieffen Plan, mobilisation]
steps:
  assassinations:
    title: One murder too many?
    icon: newspaper
    text: Between 1894 and 1913, assassins killed presidents of France and the United States, and kings of Italy, Portugal and Greece. No war followed. On 28 June 1914 a Bosnian Serb shot the heir to Austria-Hungary. How long until five great powers were fighting?
    reveal: "**37 days.** The murder cannot be the whole explanation."
  camps:
    text: Europe had divided into two camps. Germany's only dependable ally was Austria-Hungary, which feared that Serbian nationalism would pull it apart. Russia saw itself as Serbia's protector and was allied to France. Britain had looser understandings with both. Each power dreaded being left alone if it let a partner down.
    figure:
      alt: Berlin and Vienna are linked in the centre of Europe. Paris and St Petersburg are allied on either side of them, with informal ties to London and Belgrade.
      map:
        region: 41N 6W to 62N 35E
        places: |
          Berlin: 52.5N 13.4E @red
          Vienna: 48.2N 16.4E @red
          Paris: 48.85N 2.35E @blue
          London: 51.5N 0.1W @blue
          St Petersburg: 59.9N 30.3E @blue
          Belgrade: 44.8N 20.5E @blue
        routes: |
          Berlin -- Vienna: Central Powers @red
          Paris -- 56.5N 12E -- St Petersburg: Franco-Russian alliance @blue
          London .. Paris: Informal ties @blue
          St Petersburg .. Belgrade @blue
  drawn-in:
    sort: Austria attacks Serbia. Russia protects Serbia, France is allied to Russia, and Germany is allied to Austria. Order the powers by when their commitments would be called on.
    answer: [Russia, Germany, France]
    ends: [First, Last]
    hint: A power is called on once its own partner is threatened.
    why: Russia moves against Austria, so Germany moves against Russia, so France moves against Germany. Promises meant to deter a war could also transmit one.
  mobilising:
    text: Armies of millions had to be called up and sent to the frontier by rail. This **mobilisation** took Germany and France about two weeks, and vast Russia about six. Germany's only plan used that gap. It would crush France first, by way of neutral Belgium, then turn east. See what happens if Russia starts early.
    figure:
      alt: Two timelines. Germany plans to beat France by day 42. Russia is fully ready 42 days after it starts, so each day of head start leaves Germany's east exposed for a day.
      caption: The German planners' assumptions, simplified.
      drawing:
        height: 176
        sliders:
          headStart: { label: Russia's head start, min: 0, max: 14, step: 1, value: 0, unit: days }
        readouts: { East exposed for: '{headStart} days' }
        svg: |
          <text x=86 y=14 anchor=start bold color=red>Germany</text>
          <rect x=86 y=26 w=69 h=30 rx=4 fill=red-soft/><text x=120 y=41 size=12>Mobilise</text><rect x=156 y=26 w=140 h=30 rx=4 fill=red-mid/><text x=226 y=41 fill=black>Defeat France</text>
          <text x=86 y=78 anchor=start bold color=blue>Russia</text>
          <path d="M16 140H304M86 135v10M156 135v10M296 135v10" color=muted sw=1.2/><text x=86 y=158>Day 0</text><text x=156 y=158>14</text><text x=296 y=158>42</text>
          <rect x={86-5*headStart} y=90 w=210 h=30 rx=4 fill=blue-soft/><text x={191-5*headStart} y=105>Mobilise</text>
          <rect x={296-5*headStart} y=90 w={5*headStart} h=30 rx=4 fill=blue-mid/><text x={296-2.5*headStart} y=105 fill=black size=12 if="headStart > 8">Attack</text>
  railways:
    gap: Germany needs 42 days to beat France. Suppose that new railways cut Russia's mobilisation to 30 days, and Russia starts 5 days early. Germany's east is exposed for ___ days.
    answer: 17
    hint: Find the day, on Germany's count, when Russia is ready.
    why: Russia is ready on day 25, which is 17 days too soon. Russia really was building such railways, so German generals argued that war now was better than war later.
  signal:
    tap: Some Russian ministers hoped that mobilising would be a warning, leaving time to negotiate. Given Germany's plan, why was that so dangerous?
    figure: { from: mobilising, alt: "Two timelines. Germany plans to beat France by day 42, and Russia needs 42 days to mobilise. A slider lets Russia start earlier." }
    answer: Every day of talks would wreck Germany's timetable further
    wrong:
      A treaty obliged Germany to attack any state that mobilised: No treaty did. The pressure came from Germany's own plan.
      Russia's army could be in Berlin within a few days: It needed weeks, and the German plan counted on that.
      Germany's plan began with an invasion of Russia: It began in the west, whatever the quarrel was about.
    hint: Give Russia a week's start, and look at it as a German general.
    why: Waiting meant losing the only plan that Germany had. So a Russian move over Serbia produced, within days, a German attack on Belgium and France.
  choices:
    text: Yet the machine did not start itself. Germany promised Austria unconditional support, the "blank cheque". Austria then sent Serbia demands designed to be refused, and declared war although Serbia accepted most of them. Russia, assured of French backing, mobilised. Each government accepted the risk of war. How far any of them wanted one is disputed.
  july:
    timeline: Order the decisions of the July Crisis.
    answer:
      Germany promises to back Austria: 5 July 1914
      Austria sends Serbia an ultimatum: 23 July 1914
      Russia orders full mobilisation: 30 July 1914
      Germany declares war on Russia: 1 August 1914
      Belgium is invaded, and Britain declares war: 4 August 1914
    hint: Austria would not move without cover, and each later step answers the one before.
    why: The first month passed in deliberate choices. Military timetables took over only in the last few days.
  italy:
    tap: Italy was formally allied to Germany and Austria, yet stayed neutral in 1914. Britain had no alliance with France, yet fought. Which claim does this undermine?
    answer: Treaties dragged states in automatically
    wrong:
      Governments weighed their own interests: Both cases fit that well.
      The invasion of Belgium influenced Britain: It did, and Britain's lack of an alliance makes that more important.
      Leaders disagreed about who was the aggressor: Italy said exactly that, calling Austria's war offensive.
    hint: Compare what was signed with what was done.
    why: Alliances shaped expectations, but governments still chose. Historians continue to dispute the shares of blame, with many putting the most on Berlin and Vienna.
  layers:
    match: Match each cause of the First World War to the question that it best answers.
    answer:
      The shooting at Sarajevo: Why that summer?
      Austria's fear of nationalism: Why so harsh an ultimatum?
      Two camps of great powers: Why did it not stay local?
      Germany's war plan: Why was Belgium invaded?
    hint: No single cause answers all four.
    why: Splitting a big why into smaller ones shows what each cause contributes. The war that they produced killed about nine million soldiers and millions of civilians.
