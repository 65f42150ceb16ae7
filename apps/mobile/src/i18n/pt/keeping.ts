import type { keeping as english } from '../en/keeping';
import type { Translation } from '../Translation';

export const keeping: Translation<typeof english> = {
  warning: 'Só este navegador tem suas notas, listas e leituras, e ele pode apagá-las.',
  earlyWarning: 'Este navegador pode apagar suas notas após uma semana sem visitas.',
  action: 'Guardar as notas',
  title: 'Guarde suas notas',
  why: 'Um navegador pode apagar o que um site guardou, quando falta espaço ou depois de um tempo sem visitas. O Safari faz isso após sete dias.',
  account: {
    title: 'Crie uma conta',
    message: 'É grátis. Suas notas vão junto e chegam também aos seus outros aparelhos.',
  },
  install: {
    title: 'Ou instale o caderno',
    message: 'Suas notas vão junto, e é mais provável que o navegador as mantenha.',
    action: 'Instalar',
  },
  offer: {
    title: 'Instalar o caderno',
    message: 'Abra o caderno com um toque, mesmo sem sinal.',
    signIn: 'Abra o caderno por lá e entre na sua conta. Tudo o que já foi sincronizado estará lá.',
  },
  homeScreen: {
    title: 'Ou passe para a Tela de Início',
    message: 'Lá o caderno permanece, mas começa vazio. Leve suas notas assim:',
    export: 'Exporte suas notas para um arquivo, com o botão abaixo.',
    add: 'No menu Compartilhar do navegador, escolha Adicionar à Tela de Início (no Mac, Adicionar ao Dock).',
    import: 'Abra o caderno por lá, toque em Importar notas e escolha o arquivo.',
  },
  startThere: {
    title: 'Ou comece na Tela de Início',
    message:
      'Lá o caderno permanece. No menu Compartilhar do navegador, escolha Adicionar à Tela de Início (no Mac, Adicionar ao Dock) e escreva nesse app.',
  },
  copy: {
    title: 'Ou guarde uma cópia',
    message: 'Exporte um arquivo de vez em quando. Importar notas traz tudo de volta.',
  },
  arriving: {
    notice: 'Escreveu notas no navegador? Este app ainda não as tem.',
    action: 'Trazer as notas',
    title: 'Traga suas notas',
    why: 'Este app e o navegador guardam as notas separadamente.',
    open: 'Abra o caderno no navegador em que você as escreveu.',
    export: 'No Perfil, escolha {{export}}.',
    import: 'Volte aqui e importe esse arquivo.',
    signIn: 'Tenho uma conta',
  },
};
